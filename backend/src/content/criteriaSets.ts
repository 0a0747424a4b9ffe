import type { Starters } from './starters';

export const starterCriteriaSets: Starters<'criteria-sets'> = {};
