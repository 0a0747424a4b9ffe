import type { ApiRoute } from './route';

export const outcomeRoutes: ApiRoute[] = [];
