import { listOutcomeCourses, listOutcomes } from '../controllers/outcomes.controller';
import { teacherRoute } from './route';

export const outcomeRoutes = [
  teacherRoute('get', '/outcomes', 'List the outcomes of a subject and grade', listOutcomes),
  teacherRoute(
    'get',
    '/outcomes/courses',
    'List the courses that have outcomes',
    listOutcomeCourses,
  ),
];
