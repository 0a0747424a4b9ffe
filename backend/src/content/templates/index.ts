import type { Starters } from '../starters';
import { planNoteTemplates } from './planNote';

export const starterTemplates: Starters<'templates'> = { ...planNoteTemplates };
