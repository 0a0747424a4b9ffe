import type { MemoryRoutes } from './state';

export const accountRoutes: MemoryRoutes = {};
