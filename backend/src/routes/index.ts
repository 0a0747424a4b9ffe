import { reportHealth } from '../controllers/health.controller';
import { accountRoutes } from './account.routes';
import { calendarRoutes } from './calendar.routes';
import { contentRoutes } from './content.routes';
import { forumRoutes } from './forum.routes';
import { inspectionRoutes } from './inspection.routes';
import { libraryRoutes } from './library.routes';
import { messageRoutes } from './messages.routes';
import { outcomeRoutes } from './outcomes.routes';
import { profileRoutes } from './profile.routes';
import { recordRoutes } from './records.routes';
import { requestRoutes } from './requests.routes';
import { rosterRoutes } from './rosters.routes';
import { openRoute, type ApiRoute } from './route';
import { signInRoutes } from './signIn.routes';

/** Everything under /api. Express, the OpenAPI document and the access tests all read this list. */
export const apiRoutes: ApiRoute[] = [
  openRoute('get', '/health', 'Answer when the database does', reportHealth),
  ...signInRoutes,
  ...profileRoutes,
  ...accountRoutes,
  ...recordRoutes,
  ...rosterRoutes,
  ...outcomeRoutes,
  ...requestRoutes,
  ...libraryRoutes,
  ...calendarRoutes,
  ...inspectionRoutes,
  ...forumRoutes,
  ...messageRoutes,
  ...contentRoutes,
];
