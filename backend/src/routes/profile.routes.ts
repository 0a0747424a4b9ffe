import {
  saveDocEmail,
  saveProfile,
  sendDocEmailCode,
  showProfile,
} from '../controllers/profile.controller';
import { teacherRoute } from './route';

export const profileRoutes = [
  teacherRoute('get', '/me', 'Read the profile', showProfile),
  teacherRoute('put', '/me', 'Change any of the profile’s fields', saveProfile),
  teacherRoute(
    'post',
    '/me/doc-email',
    'Mail a code to a new address for documents',
    sendDocEmailCode,
  ),
  teacherRoute('put', '/me/doc-email', 'Confirm the new address for documents', saveDocEmail),
];
