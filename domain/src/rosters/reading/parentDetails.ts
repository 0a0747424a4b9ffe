import type { Language } from '../../i18n/language';
import { foldText } from '../../text/text';
import { dialledPhone, phoneDigits } from '../../validation/phone';
import { rosterStrings } from '../strings';
import { guardianMeant, isRelation, isWords } from './cellKinds';
import type { Entry } from './listRow';

/** The first phone in a cell. One that a spreadsheet took for a numeral gets its leading 0 back. */
function phoneIn(cell: string): string {
  if (cell === '') return '';
  const phones = [
    cell.replace(/^(\d{10,12})[.,]0+$/, '$1'),
    ...cell.split(/[/,;\p{L}]| - |(?<=\d{4}|\d\d \d\d) (?=0\d{3})/u),
  ];
  return (
    phones.map((one) => dialledPhone(phoneDigits(one))).find((one) => /^0\d{10}$/.test(one)) ?? ''
  );
}

/** A guardian's cell can hold "Ayşe Kurgu (Annesi)" or, from e-Okul, just ANNE. */
function nameAndRelation(cell: string): [name: string, relation?: string] {
  const [, name = '', relation = cell] = /^(.*?) ?\((\p{L}+)\)$/u.exec(cell) ?? [];
  return isRelation(relation) ? [name, relation] : [isWords(cell) ? cell : ''];
}

/**
 * A student has one parent in Divit. Of a guardian, a mother and a father that is the first who
 * has a phone, starting with the one whom the list calls the guardian.
 */
export function parentDetailsOf(entry: Entry, language: Language) {
  const written = entry.contacts.find(({ who }) => who === 'parent')?.name ?? '';
  const [guardian, relation = entry.relation] = nameAndRelation(written);

  const given = entry.contacts
    .map(({ who, name, phone }) => ({
      who,
      name: nameAndRelation(name)[0],
      phone: phoneIn(phone),
      isGuardian:
        who === 'parent' ||
        who === guardianMeant(relation) ||
        (name !== '' && foldText(guardian).startsWith(foldText(name))),
    }))
    .filter(({ name, phone }) => name || phone);
  const guardians = given.filter(({ isGuardian }) => isGuardian);
  const reached = [...guardians, ...given].find(({ phone }) => phone);

  // A phone of nobody in particular goes with whoever is named, and a mother's only with her name.
  const sharers = reached && !reached.isGuardian ? [] : [...guardians, ...given];
  const named = reached?.name ? reached : (sharers.find(({ name }) => name) ?? reached);
  const who = named?.who ?? 'parent';
  return {
    parentName: named?.name ?? '',
    parentRelation: who === 'parent' ? relation : rosterStrings.in(language)(who),
    parentPhone: reached?.phone ?? '',
  };
}
