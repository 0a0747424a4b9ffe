import type { MemoryRoutes } from './state';

export const messageRoutes: MemoryRoutes = {};

/** Socket events by name. The payload is the call's `body`, and the result is the acknowledgement. */
export const messageEvents: MemoryRoutes = {};
