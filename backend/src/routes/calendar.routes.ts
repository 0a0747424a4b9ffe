import type { ApiRoute } from './route';

export const calendarRoutes: ApiRoute[] = [];
