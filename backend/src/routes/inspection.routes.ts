import { listInspectionItems, listSendings } from '../controllers/inspection.controller';
import { teacherRoute } from './route';

export const inspectionRoutes = [
  teacherRoute(
    'get',
    '/inspection-items',
    'List the checklist with a year’s ticks',
    listInspectionItems,
  ),
  teacherRoute(
    'get',
    '/inspection-sendings',
    'Tell when each of a year’s plans and minutes was last sent',
    listSendings,
  ),
];
