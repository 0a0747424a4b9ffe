import { z } from 'zod';

const textSchema = z.object({
  title: z.string(),
  summary: z.string(),
  sections: z.array(z.object({ heading: z.string(), text: z.string() })),
});
export type TermsText = z.output<typeof textSchema>;

/** The server words these, since they name its operator. */
export const termsSchema = z.object({ privacy: textSchema, rules: textSchema });
export type Terms = z.output<typeof termsSchema>;
