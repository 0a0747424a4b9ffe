import { firstYearOf, schoolYearOf, type SchoolYear } from '../dates/schoolYear';
import { distinct } from '../lists';
import { keyOf } from '../records/catalogue';
import { MEETING_TERMS, type MeetingKind } from './kinds';
import { meetingDetailFields, type MeetingDraft } from '../records/kinds/meetingDrafts';
import type { RecordReader } from '../records/recordSet';
import { sameValue } from '../records/sameValue';
import type { Circle } from './circles';

/** What a meeting's minutes are written from. */
export type FoundDraft = {
  draft: MeetingDraft;
  /** False until she first changes something in this very meeting. */
  saved: boolean;
  /** Whether she has worked on it, in its own draft or in one that stands for it. */
  drafted: boolean;
  /** The earlier year whose text it starts from. */
  textFrom?: SchoolYear;
};

export const yearOfDraft = ({ academicYear, date }: MeetingDraft): SchoolYear | undefined =>
  academicYear || (date ? schoolYearOf(date) : undefined);

const draftsOfType = (records: RecordReader, { meetingType }: MeetingKind) =>
  records.all('meeting-drafts').filter((draft) => draft.meetingType === meetingType);

export const draftedYears = (records: RecordReader): SchoolYear[] =>
  distinct(records.all('meeting-drafts').flatMap((draft) => yearOfDraft(draft) ?? []));

const placeInTime = (year: SchoolYear, term: MeetingKind['term']) =>
  firstYearOf(year) * MEETING_TERMS.length + MEETING_TERMS.indexOf(term);

/** Of two for one meeting, the one that names more of it comes first. */
function nearestFirst(drafts: MeetingDraft[], year: SchoolYear, term: MeetingKind['term']) {
  const distance = (draft: MeetingDraft) =>
    Math.abs(placeInTime(yearOfDraft(draft) ?? year, draft.term) - placeInTime(year, term));
  const named = ({ academicYear, circle }: MeetingDraft) =>
    Number(!!academicYear) + Number(!!circle);
  // The phone and the server hold rows in different orders, and must still choose alike.
  const keyText = (draft: MeetingDraft) => keyOf('meeting-drafts', draft);
  return [...drafts].sort(
    (a, b) =>
      distance(a) - distance(b) || named(b) - named(a) || (keyText(a) < keyText(b) ? -1 : 1),
  );
}

/**
 * A meeting with no draft yet takes its hour, room and people from the same circle's nearest
 * meeting, and its text from the last time that this one was held.
 */
export function findDraft(
  records: RecordReader,
  { meetingType, term }: MeetingKind,
  year: SchoolYear,
  { keys }: Circle,
): FoundDraft {
  const key = { meetingType, term, academicYear: year, circle: keys[0] };
  const ofCircle = nearestFirst(
    draftsOfType(records, key).filter(({ circle }) => !circle || keys.includes(circle)),
    year,
    term,
  );
  const [nearest] = ofCircle;
  if (nearest?.term === term && (yearOfDraft(nearest) ?? year) === year) {
    const saved = nearest.academicYear === year && keys.includes(nearest.circle);
    return { draft: saved ? nearest : { ...nearest, ...key }, saved, drafted: true };
  }

  const lastTime = ofCircle.find(
    (draft) => draft.term === term && (yearOfDraft(draft) ?? year) < year,
  );
  const details = nearest ?? meetingDetailFields.parse({});
  return {
    draft: { ...details, ...key, date: null, agenda: lastTime?.agenda ?? null },
    saved: false,
    drafted: false,
    textFrom: lastTime?.agenda ? yearOfDraft(lastTime) : undefined,
  };
}

/** Her other meetings of this type whose agenda differs from this one's. */
export function draftsToCopy(records: RecordReader, draft: MeetingDraft): MeetingDraft[] {
  const others = draftsOfType(records, draft).filter(
    ({ agenda }) => agenda && !sameValue(agenda, draft.agenda),
  );
  return nearestFirst(others, draft.academicYear, draft.term);
}
