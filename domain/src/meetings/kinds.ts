import { z } from 'zod';
import { defineStrings } from '../i18n/strings';
import { because } from '../validation/fields';

export const MEETING_TYPES = ['subjectGroup', 'classBoard', 'parents'] as const;
/** In the order of the year. */
export const MEETING_TERMS = ['first', 'firstMid', 'second', 'secondMid', 'yearEnd'] as const;
/** Without the mid-term meetings, which only a subject group holds, and only if it wishes. */
export const REGULAR_TERMS = ['first', 'second', 'yearEnd'] as const;

const strings = defineStrings('meetingKinds', {
  en: { groupsOnly: 'Only a subject group holds a mid-term meeting.' },
  tr: { groupsOnly: 'Ara toplantı yalnızca zümreler içindir.' },
});

export const meetingKindSchema = z.object({
  meetingType: z.enum(MEETING_TYPES),
  term: z.enum(MEETING_TERMS),
});
export type MeetingKind = z.output<typeof meetingKindSchema>;
type MeetingTerm = MeetingKind['term'];

export const isMidTerm = (term: MeetingTerm) => term === 'firstMid' || term === 'secondMid';

export const termsOfMeeting = (meetingType: MeetingKind['meetingType']): readonly MeetingTerm[] =>
  meetingType === 'subjectGroup' ? MEETING_TERMS : REGULAR_TERMS;

const isHeld = ({ meetingType, term }: MeetingKind) => termsOfMeeting(meetingType).includes(term);

export const heldInItsTerm = z.refine<MeetingKind>(
  isHeld,
  because(strings.phrase('groupsOnly'), 'term'),
);

/** For a type with no mid-term meeting, the meeting of the same term. */
export function nearestHeld(kind: MeetingKind): MeetingKind {
  return isHeld(kind) ? kind : { ...kind, term: kind.term === 'firstMid' ? 'first' : 'second' };
}
