import { placeholderValues, type PlaceholderValues } from '../content/placeholders';
import { meetingKey, templatesFor } from '../content/templates';
import { monthOf } from '../dates/dayNames';
import type { Day } from '../dates/days';
import { schoolYearOf, shiftSchoolYear, type SchoolYear } from '../dates/schoolYear';
import { distinct } from '../lists';
import type { HeldSource } from '../papers/form';
import type { MeetingKind } from './kinds';
import { agendaOf, type AgendaItem } from './agenda';
import { circleOf, type Circle, type MeetingChoice } from './circles';
import { findDraft, type FoundDraft } from './drafts';

/** A meeting as its minutes tell it: the sample, with her draft laid over it. */
export type Meeting = FoundDraft & {
  circle: Circle;
  year: SchoolYear;
  chair: string;
  /** Those she lists besides herself. */
  attendees: string[];
  /** Everyone who signs but the chair. */
  members: string[];
  agenda: AgendaItem[];
  values: PlaceholderValues;
};

const [MAY, AUGUST] = [5, 8];

/** The meeting whose minutes a teacher most likely wants on a day. */
export function nearestMeetingTerm(day: Day): MeetingKind['term'] {
  const month = monthOf(day);
  if (month >= AUGUST) return 'first';
  return month >= MAY ? 'yearEnd' : 'second';
}

/** In August, the first meeting is that of the coming year. */
export const nearestMeetingYear = (day: Day): SchoolYear =>
  shiftSchoolYear(schoolYearOf(day), Number(monthOf(day) === AUGUST));

export function meetingOf(source: HeldSource, choice: MeetingChoice): Meeting {
  const { profile, records, content, today } = source;
  const chosenYear =
    choice.academicYear ??
    (choice.term === 'first' ? nearestMeetingYear(today) : schoolYearOf(today));
  const circle = circleOf(source, choice, chosenYear);
  const year = circle.schoolClass?.academicYear ?? chosenYear;
  const found = findDraft(records, choice, year, circle);
  const { draft } = found;

  const chair = draft.chair || profile.displayName;
  const attendees =
    draft.attendees ?? (choice.meetingType === 'subjectGroup' ? profile.colleagues : []);
  const values = placeholderValues(source, {
    ...circle,
    className: circle.schoolClass?.name,
    year,
  });
  const sample = templatesFor(content.templates, meetingKey(choice), circle.primary);
  return {
    ...found,
    circle,
    year,
    chair,
    attendees,
    members: distinct([profile.displayName, ...attendees]).filter((name) => name !== chair),
    agenda: agendaOf(sample, draft.agenda, values),
    values,
  };
}
