import type { Language } from '../../i18n/language';
import type { StringKey } from '../../i18n/strings';
import { studentFields } from '../../records/kinds/students';
import type { ListedStudent } from '../rosterPreview';
import type { rosterStrings } from '../strings';
import { isWords, numberIn } from './cellKinds';
import type { Entry } from './listRow';
import { parentDetailsOf } from './parentDetails';

export type Fault = StringKey<typeof rosterStrings>;

// Turkish letters that were saved in one encoding and opened in another.
const GARBLED = /[\ufffdÞþÐð]|Ã[¼§¶‡–œ]|Ä[±°Ÿž]|Å[Ÿž]/;

const fits = (field: keyof ListedStudent, value: unknown) =>
  studentFields.shape[field].safeParse(value).success;

function withParent(student: ListedStudent, entry: Entry, language: Language) {
  if (!entry.contacts.some(({ name, phone }) => name || phone)) return { student };
  const { parentName, parentRelation, parentPhone } = parentDetailsOf(entry, language);
  const nameFits = fits('parentName', parentName) && fits('parentRelation', parentRelation);
  const lostPhone = !parentPhone && entry.contacts.some(({ phone }) => /\d/.test(phone));
  return {
    student: {
      ...student,
      ...(nameFits && parentName && { parentName }),
      ...(nameFits && parentRelation && { parentRelation }),
      ...(parentPhone && { parentPhone }),
    },
    ...(!nameFits && { fault: 'bad_parent' as const }),
    ...(lostPhone && { fault: 'bad_phone' as const }),
  };
}

/** The student in an entry, what is wrong with it, or both. Neither for a row that is about nobody. */
export function checkEntry(
  entry: Entry,
  language: Language,
): { student?: ListedStudent; fault?: Fault } {
  const { fullName, number: written } = entry;
  const number = numberIn(written ?? '');
  if (!isWords(fullName)) {
    const hasWords = entry.source.cells.some((cell) => /\p{L}{2}/u.test(cell));
    if (number !== undefined) return { fault: 'no_name' };
    return hasWords ? { fault: 'no_number' } : {};
  }

  if (written === null) return { fault: 'unclear_number' };
  if (written === '') return { fault: 'no_number' };
  if (number === undefined || !fits('number', number)) return { fault: 'bad_number' };
  if (!fits('fullName', fullName)) return { fault: 'long_name' };
  if (GARBLED.test(fullName)) return { fault: 'garbled' };
  return withParent({ number, fullName }, entry, language);
}
