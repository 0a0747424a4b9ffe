import { sendSignInCode, showErased, signIn, signOut } from '../controllers/signIn.controller';
import { openRoute, teacherRoute } from './route';

export const signInRoutes = [
  openRoute('post', '/auth/code', 'Mail a sign-in code', sendSignInCode),
  openRoute('post', '/auth/signin', 'Trade a code for a token', signIn),
  openRoute('post', '/auth/erased', 'Tell which of these accounts were deleted', showErased),
  teacherRoute('post', '/auth/signout', 'End this session and close its sockets', signOut),
];
