import { shiftDay } from '../dates/days';
import { officialTerms, termHalves } from '../dates/schoolWeeks';
import { firstYearOf, schoolYearOf, type SchoolYear } from '../dates/schoolYear';
import { latestWeekFirst, spanOfDutyWeek } from '../duty/dutyWeek';
import { circleChoices, circleOf } from '../meetings/circles';
import { findDraft } from '../meetings/drafts';
import { meetingNames } from '../meetings/meetingNames';
import { compareCourses, distinctCourses } from '../outcomes/courses';
import type { HeldSource } from '../papers/form';
import { interviewsOfClass } from '../pupils/interviews';
import { classesOfYear } from '../records/classesOfYear';
import type { Assessment, AssessmentKind } from '../records/kinds/assessments';
import type { DutyList } from '../records/kinds/dutyLists';
import { REGULAR_TERMS, termsOfMeeting, type MeetingKind } from '../meetings/kinds';
import { rosterOf } from '../records/kinds/students';
import type { RecordReader } from '../records/recordSet';
import { byDateHeld } from '../scoring/naming';
import { roomOf, seatedCount } from '../seating/room';
import type { Course } from '../validation/fields';
import type { FileScope } from './fileChoice';
import type { FilePart } from './targets';

/** The year-end meeting is held in the last weeks of teaching or just after. */
const DAYS_BEFORE_YEAR_END = 21;

export function scoredAssessments(
  records: RecordReader,
  classId: string,
  kind: AssessmentKind,
): Assessment[] {
  const isScored = (id: string) =>
    records.under('scores', id).some(({ total, mark }) => total !== null || mark);
  return records
    .under('assessments', classId)
    .filter((assessment) => assessment.kind === kind && isScored(assessment.id))
    .sort(byDateHeld);
}

type ClassCount = (records: RecordReader, classId: string) => number;

/** How much a class has of each thing that is kept class by class. */
export const CLASS_HOLDINGS = {
  students: (records, id) => rosterOf(records, id).length,
  homework: (records, id) => records.under('homework-items', id).length,
  performance: (records, id) => scoredAssessments(records, id, 'performance').length,
  project: (records, id) => scoredAssessments(records, id, 'project').length,
  examAnalysis: (records, id) => scoredAssessments(records, id, 'exam').length,
  parents: (records, id) => rosterOf(records, id).filter(({ parentPhone }) => parentPhone).length,
  interviews: (records, id) => interviewsOfClass(records, id).length,
  health: (records, id) =>
    rosterOf(records, id).filter((pupil) => records.under('measurements', pupil.id).length).length,
  seating: (records, id) => Number(seatedCount(roomOf(records, id)) > 0),
} satisfies Partial<Record<FilePart, ClassCount>>;
export type ClassPart = keyof typeof CLASS_HOLDINGS;

export const isClassPart = (target: string): target is ClassPart =>
  Object.hasOwn(CLASS_HOLDINGS, target);

/** Those of the year's classes. Her profile adds its own, but speaks only for the current year. */
export function coursesOfYear({ records, profile, today }: HeldSource, year: SchoolYear): Course[] {
  const named = year === schoolYearOf(today) ? profile.subjects : [];
  return distinctCourses([...classesOfYear(records, year), ...named]).sort(compareCourses);
}

/** Oldest first, without those that have no names yet. */
export function dutyListsOfYear(records: RecordReader, year: SchoolYear): DutyList[] {
  return latestWeekFirst(records.all('duty-lists'))
    .filter((list) => list.entries.length > 0 && schoolYearOf(spanOfDutyWeek(list).to) === year)
    .reverse();
}

export const MEETING_OF_PART = {
  groupReport: 'subjectGroup',
  classBoard: 'classBoard',
  parentsMeeting: 'parents',
} as const;

/** A year's meetings of one type, for each of her subject groups or of the classes in scope. */
export function meetingsInScope(
  source: HeldSource & Pick<FileScope, 'year' | 'classes'>,
  meetingType: MeetingKind['meetingType'],
) {
  const { records, year, classes } = source;
  const meetingsOf = ({ name, params }: (typeof circles)[number]) =>
    termsOfMeeting(meetingType).map((term) => {
      const choice = { ...params, meetingType, term, academicYear: year };
      const { drafted } = findDraft(records, choice, year, circleOf(source, choice, year));
      return { name, choice, drafted };
    });

  const circles = circleChoices(source, meetingType, year);
  // A counsellor has no class or subject, and may still have written minutes.
  if (circles.length === 0) {
    const name = meetingNames.in(source.language)(meetingType);
    return meetingsOf({ name, params: {} }).filter(({ drafted }) => drafted);
  }
  return circles
    .filter(({ name, params }) => !params.classId || classes.some((one) => one.name === name))
    .flatMap(meetingsOf);
}

/** The subject group meets at the start of each term and at the year's end. */
export function groupMeetingsDue(
  { content, today }: HeldSource,
  year: SchoolYear,
): MeetingKind['term'][] {
  const lastDay =
    officialTerms(content.calendar, year).at(-1)?.to ?? `${firstYearOf(year) + 1}-06-30`;
  const dueFrom = {
    first: today,
    second: termHalves(content.calendar, year)[2].from,
    yearEnd: shiftDay(lastDay, -DAYS_BEFORE_YEAR_END),
  };
  return REGULAR_TERMS.filter((term) => dueFrom[term] <= today);
}
