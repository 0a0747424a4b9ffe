import type { MemoryRoutes } from './state';

export const contentRoutes: MemoryRoutes = {};
