import { listInspectionItems } from '../controllers/inspection.controller';
import { teacherRoute } from './route';

export const inspectionRoutes = [
  teacherRoute(
    'get',
    '/inspection-items',
    'List the checklist with a year’s ticks',
    listInspectionItems,
  ),
];
