import type { Day } from '../dates/days';
import { schoolYearOf } from '../dates/schoolYear';
import { defineStrings } from '../i18n/strings';
import {
  meetingDraftFields,
  type MeetingDraft,
  type MeetingKind,
} from '../records/kinds/meetingDrafts';
import { because } from '../validation/fields';
import type { Meeting } from './meeting';

export type DraftPatch = Partial<Omit<MeetingDraft, keyof MeetingKind>>;

const strings = defineStrings('meetingDetails', {
  en: { otherYear: 'Choose a day in the {{year}} academic year.' },
  tr: { otherYear: '{{year}} eğitim-öğretim yılından bir gün seçin.' },
});

/** The first edit also stores what the draft took over from the meeting before it. */
export function draftEdit({ draft, saved }: Meeting, patch: DraftPatch) {
  const base = saved ? { meetingType: draft.meetingType, term: draft.term } : draft;
  return { kind: 'meeting-drafts', op: 'put', data: { ...base, ...patch } } as const;
}

/** When, where and who. It turns down a date that the minutes would not print. */
export function meetingDetailsSchema({ circle }: Meeting, today: Day) {
  const year = circle.schoolClass?.academicYear ?? schoolYearOf(today);
  return meetingDraftFields.omit({ meetingType: true, term: true, agenda: true }).refine(
    ({ date }) => {
      const ofDate = date ? schoolYearOf(date) : year;
      return circle.schoolClass ? ofDate === year : ofDate >= year;
    },
    because(strings.phrase('otherYear', { year }), 'date'),
  );
}
