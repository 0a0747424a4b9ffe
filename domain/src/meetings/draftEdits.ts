import { schoolYearOf } from '../dates/schoolYear';
import { defineStrings } from '../i18n/strings';
import type { MeetingKind } from './kinds';
import { meetingDetailFields, type MeetingDraft } from '../records/kinds/meetingDrafts';
import { because } from '../validation/fields';
import { nearestMeetingYear, type Meeting } from './meeting';

export type DraftPatch = Partial<Omit<MeetingDraft, keyof MeetingKind | 'academicYear' | 'circle'>>;

const strings = defineStrings('meetingDetails', {
  en: { otherYear: 'Choose a day in the {{year}} academic year.' },
  tr: { otherYear: '{{year}} eğitim-öğretim yılından bir gün seçin.' },
});

/** The first edit also stores what the draft took over from the meeting before it. */
export function draftEdit({ draft, saved }: Meeting, patch: DraftPatch) {
  const { meetingType, term, academicYear, circle } = draft;
  const base = saved ? { meetingType, term, academicYear, circle } : { ...draft, seen: draft };
  return { kind: 'meeting-drafts', op: 'put', data: { ...base, ...patch } } as const;
}

/** A meeting is held in its own year, or in the August before it. */
export const meetingDetailsSchema = ({ year }: Meeting) =>
  meetingDetailFields.refine(
    ({ date }) => !date || [schoolYearOf(date), nearestMeetingYear(date)].includes(year),
    because(strings.phrase('otherYear', { year }), 'date'),
  );
