import { showDay } from '../dates/dayNames';
import type { Language } from '../i18n/language';
import { sumOf } from '../lists';
import { meetingNames } from '../meetings/meetingNames';
import { courseKey, findCourse } from '../outcomes/courses';
import type { HeldSource } from '../papers/form';
import { ownOutcomesOf } from '../plans/ownPlan';
import type { SchoolClass } from '../records/kinds/classes';
import { MEETING_TERMS } from '../meetings/kinds';
import { lessonsOfWeek } from '../timetable/week';
import type { Course } from '../validation/fields';
import type { FileScope } from './fileChoice';
import { findingStrings as strings } from './findingStrings';
import {
  CLASS_HOLDINGS,
  dutyListsOfYear,
  groupMeetingsDue,
  isClassPart,
  MEETING_OF_PART,
  meetingsInScope,
  type ClassPart,
} from './holdings';
import type { Sending } from './sendings';
import type { InspectionTarget } from './targets';

const NAMES_SPELLED_OUT = 6;

/** One thing that Divit can tell of an item: what is there, or what is still lacking. */
export type ItemFinding = { text: string; lacking: boolean };

type YearKnowledge = HeldSource &
  FileScope & {
    /** These two come from the server. Nothing is said of them until they have been read once. */
    sendings?: readonly Sending[];
    coursesWithOutcomes?: readonly Course[];
  };

const there = (text: string): ItemFinding => ({ text, lacking: false });
const lacking = (text: string): ItemFinding => ({ text, lacking: true });

/** One finding that names them all, or none when there are no names. */
function naming(all: string[], language: Language, say: (names: string) => ItemFinding) {
  if (all.length === 0) return [];
  const [names, count] = [
    all.slice(0, NAMES_SPELLED_OUT).join(', '),
    all.length - NAMES_SPELLED_OUT,
  ];
  return [say(count > 0 ? strings.in(language)('andMore', { names, count }) : names)];
}

function daySent({ sendings }: YearKnowledge, target: InspectionTarget, about = '') {
  const day = sendings?.find((one) => one.target === target && one.about === about)?.day;
  return day && showDay(day);
}

/** The subject is added where she teaches one group more than one. */
export function nameAmong(classes: readonly SchoolClass[], { id, name, subject }: SchoolClass) {
  const isShared = classes.some((other) => other.name === name && other.id !== id);
  return isShared ? `${name} ${subject}` : name;
}

function ofClasses({ records, classes, language }: YearKnowledge, part: ClassPart): ItemFinding[] {
  const t = strings.in(language);
  if (classes.length === 0) return [lacking(t('noClasses'))];

  const counts = classes.map(({ id }) => CLASS_HOLDINGS[part](records, id));
  const count = sumOf(counts);
  const without = classes.filter((_, at) => !counts[at]).map((one) => nameAmong(classes, one));
  const named = count === 0 && classes.length > 1 ? [t('everyClass')] : without;
  return [
    ...(count > 0 ? [there(t(part, { count }))] : []),
    ...naming(named, language, (names) => lacking(t(`${part}.lacking`, { names }))),
  ];
}

function ofPlans(known: YearKnowledge, target: InspectionTarget): ItemFinding[] {
  const { records, language, coursesWithOutcomes: listed } = known;
  const t = strings.in(language);
  const courses = known.courses.map((course) => ({
    course: `${course.subject} ${course.grade}`,
    day: daySent(known, target, courseKey(course)),
    ready: !!ownOutcomesOf(records, course) || (listed && !!findCourse(listed, course)),
  }));
  if (courses.length === 0) return [lacking(t('noCourses'))];

  const unsent = (ready: boolean) =>
    courses.filter((one) => !one.day && one.ready === ready).map(({ course }) => course);
  return [
    ...courses.flatMap(({ course, day }) => (day ? there(t('planSent', { course, day })) : [])),
    ...naming(unsent(true), language, (names) => there(t('planReady', { names }))),
    ...naming(unsent(false), language, (names) => lacking(t('noOutcomes', { names }))),
  ];
}

function ofMinutes(known: YearKnowledge, part: keyof typeof MEETING_OF_PART): ItemFinding[] {
  const { year, language } = known;
  const [t, nameOf] = [strings.in(language), meetingNames.in(language)];
  const meetings = meetingsInScope(known, MEETING_OF_PART[part]);
  const draftedFor = (term: string) =>
    meetings
      .filter(({ choice, drafted }) => drafted && choice.term === term)
      .map(({ name }) => name);
  const made = MEETING_TERMS.filter(
    (term) => draftedFor(term).length || daySent(known, part, term),
  );
  const found = made.flatMap((term) => {
    const day = daySent(known, part, term);
    if (day) return there(t('minutesSent', { term: nameOf(term), day }));
    return naming(draftedFor(term), language, (names) =>
      there(t('minutesDrafted', { term: nameOf(term), names })),
    );
  });
  if (part !== 'groupReport') return made.length > 0 ? found : [lacking(t('noMinutes'))];

  const untouched = groupMeetingsDue(known, year)
    .filter((term) => !made.includes(term))
    .map((term) => nameOf(term));
  return [...found, ...naming(untouched, language, (names) => lacking(t('sampleOnly', { names })))];
}

export function findingsOf(known: YearKnowledge, target: InspectionTarget): ItemFinding[] {
  const t = strings.in(known.language);
  if (isClassPart(target)) return ofClasses(known, target);
  switch (target) {
    case 'annualPlan':
    case 'lessonPlan':
      return ofPlans(known, target);
    case 'groupReport':
    case 'classBoard':
    case 'parentsMeeting':
      return ofMinutes(known, target);
    case 'dutyLists':
    case 'timetable': {
      const list = target === 'timetable' ? lessonsOfWeek : dutyListsOfYear;
      const count = list(known.records, known.year).length;
      return [count > 0 ? there(t(target, { count })) : lacking(t(`${target}.lacking`))];
    }
    default: {
      const day = daySent(known, target);
      return day ? [there(t('sent', { day }))] : [];
    }
  }
}
