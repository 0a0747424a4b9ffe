import { placeholderValues, type PlaceholderValues } from '../content/placeholders';
import { meetingKey, templatesFor } from '../content/templates';
import { monthOf } from '../dates/dayNames';
import type { Day } from '../dates/days';
import { schoolYearOf, type SchoolYear } from '../dates/schoolYear';
import { distinct } from '../lists';
import type { HeldSource } from '../papers/form';
import {
  MEETING_TERMS,
  meetingDraftFields,
  type MeetingDraft,
  type MeetingKind,
} from '../records/kinds/meetingDrafts';
import type { RecordReader } from '../records/recordSet';
import { agendaOf, type AgendaItem } from './agenda';
import { circleOf, type Circle, type MeetingChoice } from './circles';

/** A meeting as its minutes tell it: the sample, with her draft laid over it. */
export type Meeting = {
  circle: Circle;
  year: SchoolYear;
  /** Her draft, without a date left over from another year. */
  draft: MeetingDraft;
  /** False until she first changes something in this meeting. */
  saved: boolean;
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

/** A term with no draft yet starts from the hour, room and people of the meeting before it. */
function draftFor(records: RecordReader, { meetingType, term }: MeetingKind): MeetingDraft {
  const termsAgo = (draft: MeetingDraft) =>
    (MEETING_TERMS.indexOf(term) - MEETING_TERMS.indexOf(draft.term) + MEETING_TERMS.length) %
    MEETING_TERMS.length;
  const [latest] = records
    .all('meeting-drafts')
    .filter((draft) => draft.meetingType === meetingType)
    .sort((a, b) => termsAgo(a) - termsAgo(b));
  if (!latest) return meetingDraftFields.parse({ meetingType, term });
  return latest.term === term ? latest : { ...latest, term, date: null, agenda: null };
}

export function meetingOf(source: HeldSource, choice: MeetingChoice): Meeting {
  const { profile, records, content, today } = source;
  const circle = circleOf(source, choice);
  const draft = draftFor(records, choice);

  // Minutes prepared in August for a day in September belong to the coming year.
  const laterDay = draft.date && draft.date > today ? draft.date : today;
  const year = circle.schoolClass?.academicYear ?? choice.academicYear ?? schoolYearOf(laterDay);
  const date = draft.date && schoolYearOf(draft.date) === year ? draft.date : null;

  const chair = draft.chair || profile.displayName;
  const attendees = draft.attendees ?? (choice.meetingType === 'parents' ? [] : profile.colleagues);
  const values = placeholderValues(source, {
    ...circle,
    className: circle.schoolClass?.name,
    year,
  });
  const sample = templatesFor(content.templates, meetingKey(choice), circle.primary);
  return {
    circle,
    year,
    draft: { ...draft, date },
    saved: records.all('meeting-drafts').includes(draft),
    chair,
    attendees,
    members: distinct([profile.displayName, ...attendees]).filter((name) => name !== chair),
    agenda: agendaOf(sample, draft.agenda, values),
    values,
  };
}
