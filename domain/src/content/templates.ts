import { z } from 'zod';
import type { Localized } from '../i18n/language';
import { distinct } from '../lists';
import { isMidTerm, MEETING_TYPES, termsOfMeeting, type MeetingKind } from '../meetings/kinds';
import { agendaWordingSchema } from '../records/kinds/meetingDrafts';
import { bilingualField, idField, wholeField } from '../validation/fields';
import { placeholderFault } from './placeholders';

/** Both mid-term meetings start from one sample. */
export const sampleTermOf = (term: MeetingKind['term']) => (isMidTerm(term) ? 'midTerm' : term);

export const meetingKey = ({ meetingType, term }: MeetingKind) =>
  `${meetingType}.${sampleTermOf(term)}` as const;

export const MEETING_KINDS: MeetingKind[] = MEETING_TYPES.flatMap((meetingType) =>
  termsOfMeeting(meetingType).map((term) => ({ meetingType, term })),
);
export const TEMPLATE_KEYS = [...distinct(MEETING_KINDS.map(meetingKey)), 'planNote' as const];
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
type BilingualTemplate = z.output<typeof templateSchema>;
export type PaperTemplate = Localized<BilingualTemplate>;

export function templatesUnder<Template extends Pick<PaperTemplate, 'key' | 'position'>>(
  templates: readonly Template[],
  key: TemplateKey,
): Template[] {
  return templates
    .filter((template) => template.key === key)
    .sort((a, b) => a.position - b.position);
}

/** The templates that one paper prints in one kind of school, in order. */
export function templatesFor(
  templates: readonly PaperTemplate[],
  key: TemplateKey,
  primary: boolean,
) {
  const otherStage = primary ? 'secondary' : 'primary';
  return templatesUnder(templates, key).filter(({ stage }) => stage !== otherStage);
}

/** A new agenda item goes in before the closing one, and a note's new paragraph after the last. */
export function blankTemplate(
  held: readonly BilingualTemplate[],
  key: TemplateKey,
  id: string,
): BilingualTemplate {
  const last = templatesUnder(held, key).at(-1)?.position ?? 0;
  const position = key === 'planNote' ? last + 1 : Math.max(0, last - 1);
  const unwritten = { tr: '', en: '' };
  return {
    id,
    key,
    stage: 'any',
    position,
    title: unwritten,
    text: unwritten,
    decision: unwritten,
  };
}
