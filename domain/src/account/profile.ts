import { z } from 'zod';
import { languageSchema } from '../i18n/language';
import { courseSchema, idField, lineField, nameField } from '../validation/fields';

export const profileFieldsSchema = z.object({
  displayName: lineField(100),
  schoolName: lineField(200),
  principalName: lineField(100),
  province: lineField(60),
  district: lineField(60),
  subjects: z.array(courseSchema).max(60),
  /** The teachers who sign plans and minutes with her. */
  colleagues: z.array(nameField(100)).max(30),
  language: languageSchema,
  acceptsMessages: z.boolean(),
});

export const profilePatchSchema = profileFieldsSchema.partial();
export type ProfilePatch = z.output<typeof profilePatchSchema>;

export const teacherProfileSchema = profileFieldsSchema.extend({
  id: idField,
  email: z.string(),
  docEmail: z.string(),
  isAdmin: z.boolean(),
  suspended: z.boolean(),
  blocked: z.array(idField),
  createdAt: z.iso.datetime(),
  /** Always null, since a deletion is carried out in the transaction that asks for it. */
  deletionRequestedAt: z.iso.datetime().nullish(),
});
export type Profile = z.output<typeof teacherProfileSchema>;

export function blankProfile(
  account: Pick<Profile, 'id' | 'email' | 'language' | 'createdAt'>,
): Profile {
  return {
    ...account,
    docEmail: account.email,
    displayName: '',
    schoolName: '',
    principalName: '',
    province: '',
    district: '',
    subjects: [],
    colleagues: [],
    acceptsMessages: true,
    isAdmin: false,
    suspended: false,
    blocked: [],
  };
}
