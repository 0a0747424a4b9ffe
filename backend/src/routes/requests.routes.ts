import {
  askForDocument,
  showAllowance,
  showDocRequest,
  showRequestHistory,
} from '../controllers/requests.controller';
import { teacherRoute } from './route';

export const requestRoutes = [
  teacherRoute('post', '/requests', 'Ask for a document by e-mail', askForDocument),
  teacherRoute('get', '/requests', 'List requests, newest first', showRequestHistory),
  teacherRoute('get', '/requests/allowance', 'Count the requests left today', showAllowance),
  teacherRoute('get', '/requests/:id', 'Read one request', showDocRequest),
];
