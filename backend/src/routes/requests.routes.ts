import type { ApiRoute } from './route';

export const requestRoutes: ApiRoute[] = [];
