import { outcomeControllers } from '../controllers/outcomes.controller';
import { adminRoute, teacherRoute } from './route';

const { list, courses, readOwn, create, update, remove, clear, preview, replace } =
  outcomeControllers;

export const outcomeRoutes = [
  teacherRoute('get', '/outcomes', 'List the outcomes of a subject and grade', list),
  teacherRoute('get', '/outcomes/courses', 'List the courses that have outcomes', courses),
  teacherRoute('post', '/outcomes/preview', 'Read her own outcomes from a file', readOwn),
  adminRoute('post', '/admin/outcomes', 'Add an outcome', create),
  adminRoute('patch', '/admin/outcomes/:id', 'Change an outcome', update),
  adminRoute('delete', '/admin/outcomes/:id', 'Remove an outcome', remove),
  adminRoute('delete', '/admin/outcomes', 'Remove all outcomes of a subject and grade', clear),
  adminRoute('post', '/admin/outcomes/preview', 'Show what importing a file would change', preview),
  adminRoute('post', '/admin/outcomes/import', 'Replace the outcomes of a file’s courses', replace),
];
