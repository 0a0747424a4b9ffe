import type { MemoryRoutes } from './state';

export const libraryRoutes: MemoryRoutes = {};
