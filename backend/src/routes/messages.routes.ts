import type { ApiRoute } from './route';

export const messageRoutes: ApiRoute[] = [];
