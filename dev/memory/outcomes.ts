import type { MemoryRoutes } from './state';

export const outcomeRoutes: MemoryRoutes = {};
