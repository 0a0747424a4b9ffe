import { showDay, weekdayName } from '@divit/domain/dates/dayNames';
import type { Language } from '@divit/domain/i18n/language';
import type { StringKey } from '@divit/domain/i18n/strings';
import { gradeName } from '@divit/domain/papers/parts';
import { showNumber } from '@divit/domain/text/numbers';
import { dayField, idField } from '@divit/domain/validation/fields';
import { changeStrings } from './strings';

const CODED_FIELDS = ['status', 'mark'];
const BOOKKEEPING = [
  ...['id', 'kind', 'type', 'form', 'position', 'createdAt', 'seen'],
  ...['mode', 'term', 'meetingType', 'shift', 'blocks', 'rows', 'deskSize', 'doorSide'],
];

function withUnit(value: number, field: string, language: Language): string {
  if (field === 'day') return weekdayName(value, language);
  if (field === 'grade') return gradeName(value, language);
  const figure = showNumber(value, language);
  const units = {
    heightCm: `${figure} cm`,
    weightKg: `${figure} kg`,
    plus: `+${figure}`,
    minus: `−${figure}`,
  };
  return new Map(Object.entries(units)).get(field) ?? figure;
}

/** All that a teacher entered in a change, so that a refusal loses none of it. */
export function typedText(value: unknown, language: Language, field = ''): string[] {
  if (value === null || value === '' || BOOKKEEPING.includes(field)) return [];
  if (typeof value === 'number') return [withUnit(value, field, language)];
  if (typeof value === 'object') {
    return Object.entries(value).flatMap(([name, inner]) => typedText(inner, language, name));
  }
  if (typeof value !== 'string' || idField.safeParse(value).success) return [];
  if (CODED_FIELDS.includes(field))
    return [changeStrings.in(language)(value as StringKey<typeof changeStrings>)];
  return [dayField.safeParse(value).success ? showDay(value) : value];
}
