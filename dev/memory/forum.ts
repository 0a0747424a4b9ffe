import type { MemoryRoutes } from './state';

export const forumRoutes: MemoryRoutes = {};
