import type { Starters } from '../starters';
import { classBoardFirst } from './classBoardFirst';
import { classBoardSecond } from './classBoardSecond';
import { classBoardYearEnd } from './classBoardYearEnd';
import { parentsFirst } from './parentsFirst';
import { parentsSecond } from './parentsSecond';
import { parentsYearEnd } from './parentsYearEnd';
import { planNoteTemplates } from './planNote';
import { subjectGroupFirst } from './subjectGroupFirst';
import { subjectGroupMidTerm } from './subjectGroupMidTerm';
import { subjectGroupSecond } from './subjectGroupSecond';
import { subjectGroupYearEnd } from './subjectGroupYearEnd';

export const starterTemplates: Starters<'templates'> = {
  ...subjectGroupFirst,
  ...subjectGroupMidTerm,
  ...subjectGroupSecond,
  ...subjectGroupYearEnd,
  ...classBoardFirst,
  ...classBoardSecond,
  ...classBoardYearEnd,
  ...parentsFirst,
  ...parentsSecond,
  ...parentsYearEnd,
  ...planNoteTemplates,
};
