import type { Starters } from './starters';

export const starterInspectionItems: Starters<'inspection-items'> = {};
