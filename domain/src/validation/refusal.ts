import { z } from 'zod';
import type { Language, Phrase } from '../i18n/language';
import { issuePhrase } from './issues';
import { validationStrings as strings } from './strings';
import { cleanLine } from '../text/text';

export const problemSchema = z.object({
  code: z.string(),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
  /** Tells apart two cases of one code. */
  detail: z.string().optional(),
});
/** A refusal as it travels and is shown. */
export type Problem = z.output<typeof problemSchema>;

const FIELDS_REPORTED = 20;
const FIELD_NAME_LENGTH = 80;

/** A rule said no. `status` is the HTTP status that the server answers with. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    private readonly reason: Phrase,
    private readonly fields: readonly (readonly [string, Phrase])[] = [],
    readonly detail?: string,
  ) {
    super(code);
  }

  describe(language: Language): Problem {
    const { code, detail } = this;
    const problem = { code, message: this.reason(language), ...(detail && { detail }) };
    if (this.fields.length === 0) return problem;
    // Reversed, so that a field's first fault is the one that stays.
    const fields = this.fields.map(([name, phrase]) => [name, phrase(language)] as const).reverse();
    return { ...problem, fields: Object.fromEntries(fields) };
  }
}

export const missingRecord = () => new Refusal(404, 'not_found', strings.phrase('notFound'));

export const badField = (field: string, reason: Phrase) =>
  new Refusal(400, 'invalid', reason, [[field, reason]]);

/** Parses outside input, or refuses it with a reason for each bad field. */
export function parseOrRefuse<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const parsed = schema.safeParse(input);
  if (parsed.success) return parsed.data;
  // Any option slows a parse down, so only a failed one is repeated with this.
  const { error = parsed.error } = schema.safeParse(input, { reportInput: true });
  const fields = error.issues.slice(0, FIELDS_REPORTED).map((issue) => {
    const name = cleanLine(issue.path.join('.').slice(0, FIELD_NAME_LENGTH));
    return [name, issuePhrase(issue)] as const;
  });
  throw new Refusal(400, 'invalid', fields[0]?.[1] ?? strings.phrase('invalid'), fields);
}
