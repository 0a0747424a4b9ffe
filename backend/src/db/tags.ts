import { randomBytes } from 'node:crypto';

/** Random, not counted: a restored database must never give an old tag to new contents. */
export const freshTag = (): string => randomBytes(6).toString('base64url');
