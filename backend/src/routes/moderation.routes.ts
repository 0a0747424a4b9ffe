import {
  listHiddenPosts,
  listPostReports,
  listSuspended,
  reportPost,
  saveRuling,
  saveSuspension,
} from '../controllers/moderation.controller';
import { adminRoute, teacherRoute } from './route';

export const moderationRoutes = [
  teacherRoute('post', '/forum/reports', 'Report a topic or reply', reportPost),
  adminRoute('get', '/admin/reports', 'List reports with their posts', listPostReports),
  adminRoute('get', '/admin/hidden-posts', 'List hidden topics and replies', listHiddenPosts),
  adminRoute(
    'put',
    '/admin/posts/:id',
    'Hide or restore a post, resolving its reports',
    saveRuling,
  ),
  adminRoute('get', '/admin/suspensions', 'List suspended teachers', listSuspended),
  adminRoute('put', '/admin/suspensions/:userId', 'Suspend a teacher', saveSuspension(true)),
  adminRoute('delete', '/admin/suspensions/:userId', 'Lift a suspension', saveSuspension(false)),
];
