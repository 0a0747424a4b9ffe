import { z } from 'zod';
import type { Localized } from '../i18n/language';
import {
  agendaWordingSchema,
  MEETING_TERMS,
  MEETING_TYPES,
  type MeetingKind,
} from '../records/kinds/meetingDrafts';
import { bilingualField, idField, wholeField } from '../validation/fields';
import { placeholderFault } from './placeholders';

export const meetingKey = ({ meetingType, term }: MeetingKind) => `${meetingType}.${term}` as const;

export const MEETING_KINDS: MeetingKind[] = MEETING_TYPES.flatMap((meetingType) =>
  MEETING_TERMS.map((term) => ({ meetingType, term })),
);
export const TEMPLATE_KEYS = [...MEETING_KINDS.map(meetingKey), 'planNote' as const];
export type TemplateKey = (typeof TEMPLATE_KEYS)[number];

export const TEMPLATE_STAGES = ['any', 'primary', 'secondary'] as const;

const fillable = (field: z.ZodString) =>
  bilingualField(
    field.superRefine((text, context) => {
      const phrase = placeholderFault(text);
      if (phrase) context.addIssue({ code: 'custom', params: { phrase } });
    }),
  );

/** One agenda item of a meeting's sample minutes, or one paragraph of a note. */
export const templateSchema = z.object({
  id: idField,
  /** Which paper uses it, such as `planNote` for the annual plan's closing note. */
  key: z.enum(TEMPLATE_KEYS),
  /** Primary schools hold no written exams, so some items are worded twice. */
  stage: z.enum(TEMPLATE_STAGES).default('any'),
  position: wholeField(0, 10_000).default(0),
  title: fillable(agendaWordingSchema.shape.title),
  text: fillable(agendaWordingSchema.shape.text),
  decision: fillable(agendaWordingSchema.shape.decision).default({ tr: '', en: '' }),
});
export type PaperTemplate = Localized<z.output<typeof templateSchema>>;

/** The templates that one paper prints, in its order. */
export function templatesFor<Template extends Pick<PaperTemplate, 'key' | 'stage' | 'position'>>(
  templates: readonly Template[],
  key: TemplateKey,
  primary: boolean,
): Template[] {
  const otherStage = primary ? 'secondary' : 'primary';
  return templates
    .filter((template) => template.key === key && template.stage !== otherStage)
    .sort((a, b) => a.position - b.position);
}
