import type { MemoryRoutes } from './state';

export const rosterRoutes: MemoryRoutes = {};
