import type { ApiRoute } from './route';

export const libraryRoutes: ApiRoute[] = [];
