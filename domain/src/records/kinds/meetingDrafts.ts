import { z } from 'zod';
import { dayField, lineField, nameField } from '../../validation/fields';
import type { KindDefinition } from '../definition';

export const MEETING_TYPES = ['subjectGroup', 'classBoard', 'parents'] as const;
export const MEETING_TERMS = ['first', 'second', 'yearEnd'] as const;

export const meetingDraftFields = z.object({
  meetingType: z.enum(MEETING_TYPES),
  term: z.enum(MEETING_TERMS),
  date: dayField.nullable().default(null),
  place: lineField(120).default(''),
  attendees: z.array(nameField(100)).max(100).default([]),
});
export type MeetingDraft = z.output<typeof meetingDraftFields>;

export const meetingDraftKind: KindDefinition<typeof meetingDraftFields, MeetingDraft> = {
  fields: meetingDraftFields,
  cellKey: ['meetingType', 'term'],
  shelf: () => 'meetings',
};
