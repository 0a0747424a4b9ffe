import type { ApiRoute } from './route';

export const inspectionRoutes: ApiRoute[] = [];
