import {
  endOtherSessions,
  eraseMe,
  exportMe,
  showDevices,
  showTerms,
} from '../controllers/account.controller';
import { openRoute, teacherRoute } from './route';

export const accountRoutes = [
  openRoute('get', '/terms', 'Read the privacy notice and forum rules', showTerms),
  teacherRoute('get', '/me/sessions', 'List the signed-in devices', showDevices),
  teacherRoute('delete', '/me/sessions', 'Sign out every other device', endOtherSessions),
  teacherRoute('get', '/me/export', 'Download everything the teacher owns', exportMe),
  teacherRoute('delete', '/me', 'Delete the account and all its records', eraseMe),
];
