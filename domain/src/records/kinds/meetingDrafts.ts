import { z } from 'zod';
import { defineStrings } from '../../i18n/strings';
import { heldInItsTerm, meetingKindSchema } from '../../meetings/kinds';
import { mergeAgendas, unlessUntouched } from '../../meetings/merging';
import {
  because,
  dayField,
  idField,
  lineField,
  nameField,
  proseField,
  schoolYearField,
} from '../../validation/fields';
import type { KindDefinition } from '../definition';

export const MAX_AGENDA_ITEMS = 40;
const MAX_ATTENDEES = 60;

const strings = defineStrings('meetingDraftRules', {
  en: { time: 'Write the time like 14:30.', twice: 'An agenda item can be listed only once.' },
  tr: {
    time: 'Saati 14.30 biçiminde yazın.',
    twice: 'Bir gündem maddesi yalnızca bir kez yer alabilir.',
  },
});

/** A school returns minutes in which an item was never discussed, so `text` is required. */
export const agendaWordingSchema = z.object({
  title: nameField(200),
  text: proseField(3000).min(1),
  /** One decision to a line. */
  decision: proseField(1000),
});
export type AgendaWording = z.output<typeof agendaWordingSchema>;

/** With no wording of her own, `id` names a template, and the item follows that template. */
const agendaEntrySchema = z.object({
  id: idField,
  wording: agendaWordingSchema.nullable().default(null),
});
export type AgendaEntry = z.output<typeof agendaEntrySchema>;

/** When, where and who. */
export const meetingDetailFields = z.object({
  date: dayField.nullable().default(null),
  time: lineField(5)
    .refine(
      (time) => /^(([01]?\d|2[0-3])[.:][0-5]\d)?$/.test(time),
      because(strings.phrase('time')),
    )
    .default(''),
  place: lineField(120).default(''),
  /** Empty when she chairs the meeting herself. */
  chair: lineField(100).default(''),
  /** In a subject group, null stands for the colleagues in her profile. */
  attendees: z.array(nameField(100)).max(MAX_ATTENDEES).nullable().default(null),
});

/** A draft that names no year, or no circle, stands for each that has no draft of its own. */
export const meetingDraftFields = meetingKindSchema
  .extend({
    academicYear: schoolYearField.or(z.literal('')).default(''),
    /** Whose meeting it is: a subject's name, a primary grade's number or a class's id. */
    circle: lineField(100).default(''),
    ...meetingDetailFields.shape,
    /** Null stands for the sample's agenda. */
    agenda: z
      .array(agendaEntrySchema)
      .min(1)
      .max(MAX_AGENDA_ITEMS)
      .refine(
        (entries) => new Set(entries.map(({ id }) => id)).size === entries.length,
        because(strings.phrase('twice')),
      )
      .nullable()
      .default(null),
  })
  .check(heldInItsTerm);
export type MeetingDraft = z.output<typeof meetingDraftFields>;

export const meetingDraftKind: KindDefinition<typeof meetingDraftFields, MeetingDraft> = {
  fields: meetingDraftFields,
  cellKey: ['meetingType', 'term', 'academicYear', 'circle'],
  tiedTo: { field: 'circle', kind: 'classes' },
  limit: 2000,
  merge: {
    date: unlessUntouched,
    time: unlessUntouched,
    place: unlessUntouched,
    chair: unlessUntouched,
    attendees: unlessUntouched,
    agenda: mergeAgendas,
  },
  shelf: ({ meetingType, academicYear = '' }) => meetingType + academicYear.slice(0, 4),
};
