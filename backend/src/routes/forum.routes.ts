import type { ApiRoute } from './route';

export const forumRoutes: ApiRoute[] = [];
