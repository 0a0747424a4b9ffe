import { showRosterPreview } from '../controllers/rosters.controller';
import { teacherRoute } from './route';

export const rosterRoutes = [
  teacherRoute(
    'post',
    '/rosters/preview',
    'Read the class lists in a file, storing nothing',
    showRosterPreview,
  ),
];
