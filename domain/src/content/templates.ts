import { z } from 'zod';
import type { Localized } from '../i18n/language';
import { bilingualField, idField, nameField, proseField } from '../validation/fields';

export const templateSchema = z.object({
  id: idField,
  /** Which paper uses it, such as `planNote` for the annual plan's closing note. */
  key: nameField(60),
  title: bilingualField(nameField(200)),
  text: bilingualField(proseField(3000)),
});
export type PaperTemplate = Localized<z.output<typeof templateSchema>>;
