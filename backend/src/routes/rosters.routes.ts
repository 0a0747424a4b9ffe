import type { ApiRoute } from './route';

export const rosterRoutes: ApiRoute[] = [];
