import type { Starters } from '../starters';

export const starterTemplates: Starters<'templates'> = {};
