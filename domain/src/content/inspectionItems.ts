import { z } from 'zod';
import type { Localized } from '../i18n/language';
import { bilingualField, idField, lineField, nameField, wholeField } from '../validation/fields';

export const inspectionItemSchema = z.object({
  id: idField,
  label: bilingualField(nameField(200)),
  targetScreen: lineField(40).default(''),
  position: wholeField(0, 10_000).default(0),
});
export type InspectionItem = Localized<z.output<typeof inspectionItemSchema>>;
