import { CONTENT_KINDS } from '@divit/domain/content/sharedContent';
import { contentControllers } from '../controllers/content.controller';
import { adminRoute } from './route';

export const contentRoutes = CONTENT_KINDS.flatMap((kind) => {
  const { list, create, update, remove } = contentControllers(kind);
  return [
    adminRoute('get', `/admin/${kind}`, `List shared ${kind} in both languages`, list),
    adminRoute('post', `/admin/${kind}`, `Add to shared ${kind}`, create),
    adminRoute('patch', `/admin/${kind}/:id`, `Change one of shared ${kind}`, update),
    adminRoute('delete', `/admin/${kind}/:id`, `Remove one of shared ${kind}`, remove),
  ];
});
