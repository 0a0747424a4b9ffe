import { foldText } from '../../text/text';
import { startsWithDigit } from './cellKinds';
import { filledCells, type Guardian, type ListRow } from './listRow';

type Detail = 'name' | 'surname' | 'phone';
export type Role =
  | `${'student' | Guardian}.${Detail}`
  | 'number'
  /** A bare "No", which is the school number only where no other column is. */
  | 'someNumber'
  | 'counter'
  | 'class'
  | 'section'
  | 'relation'
  | 'unwanted';

/** What each column holds, going by its heading. */
export type Headings = { roles: (Role | undefined)[]; cells: string[] };

const PEOPLE = [
  ['mother', /\b(anne(si)?(nin)?|mother( ?s)?)\b/],
  ['father', /\b(baba(si)?(nin)?|father( ?s)?)\b/],
  ['parent', /\b(veli(si)?(nin)?|vasi|parent( ?s)?|guardian( ?s)?)\b/],
  ['student', /\b(ogrenci(nin|ler)?|ogr|cocuk|cocugun|child|student( ?s)?|pupil( ?s)?)\b/],
] as const;
const ANY_PERSON = new RegExp(PEOPLE.map(([, words]) => words.source).join('|'), 'g');

// These match a heading with its spaces and its person taken out.
const AND_RELATION = /(?<=adi|name)(ve|and)?(yakinligi|relation)$/;
const NUMBER = /^(okul|school|roll)?(no|nosu|nu|nr|num|numara|numarasi|number|id)$/;
const DETAILS = [
  [
    'name',
    /^((adi?|isim|ismi)(ve)?(soyadi?|soyisim|soyismi)?|soyadi?adi?|tamadi?|(full|first|given|fore)?name((and)?surname)?|)$/,
  ],
  ['surname', /^(soyadi?|soyisim|soyismi|surname|(last|family)name)$/],
  [
    'phone',
    /^\d?(cep|ev|irtibat|iletisim|contact|cell|home)?(tel|tlf|gsm|cep|phone|mobile)|^(irtibat|iletisim|contact)(no|num|bilgi|$)/,
  ],
] as const;
const OTHER_ROLES = [
  ['counter', /^(s|sn|snu|sno|sira|sirano|siranu|sirasi|siranumarasi|row|rowno|index)$/],
  ['class', /^(sinifi?(ve)?(sube|subesi|adi)?|class|classname|grade|form)$/],
  ['section', /^(sube|subesi|section)$/],
  ['relation', /yakinli|^relation|^kim$/],
  ['unwanted', /^tc|kimlik|national|cinsiyet|gender|pansiyon/],
] as const;

function roleOf(heading: string): Role | undefined {
  if (heading === '#' || heading === '№') return 'someNumber';
  const words = foldText(heading.replace(/([a-z])([A-Z])/g, '$1 $2')).replace(/[^a-z\d]+/g, ' ');
  if (words.trim() === '') return undefined;
  const person = PEOPLE.find(([, pattern]) => pattern.test(words))?.[0];
  const rest = words.replace(ANY_PERSON, '').replaceAll(' ', '').replace(AND_RELATION, '');

  if (NUMBER.test(rest)) {
    if (person && person !== 'student') return rest === 'id' ? 'unwanted' : `${person}.phone`;
    return person || rest.length > 3 ? 'number' : 'someNumber';
  }
  const detail = DETAILS.find(([, pattern]) => pattern.test(rest))?.[0];
  // In a class list a name is the student's unless it says otherwise, and a phone is her parent's.
  if (detail) return `${person ?? (detail === 'phone' ? 'parent' : 'student')}.${detail}`;
  return OTHER_ROLES.find(([, pattern]) => pattern.test(rest))?.[0];
}

export const rolesIn = (row: ListRow): Headings['roles'] =>
  startsWithDigit(row) ? [] : row.cells.map((cell) => (cell ? roleOf(cell) : undefined));

/** A row of headings names the student and at least one more thing. */
export function headingsIn(row: ListRow): Headings | undefined {
  const roles = rolesIn(row);
  const known = roles.filter(Boolean).length;
  // Without this, a list that names only parents would be read as one of students.
  const isOfParents = roles.includes('number') && known === filledCells(row).length;
  const isHeading = known > 1 && (roles.includes('student.name') || isOfParents);
  return isHeading ? { roles, cells: row.cells } : undefined;
}
