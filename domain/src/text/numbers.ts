import type { Language } from '../i18n/language';

const withDecimalSign = (digits: string, language: Language) =>
  language === 'tr' ? digits.replace('.', ',') : digits;

/** Always shows the places: 20,0. */
export function showFixed(value: number, places: number, language: Language): string {
  return withDecimalSign(value.toFixed(places), language);
}

/** Shows only the places that the value needs, up to two: 45,5 and 40. */
export function showNumber(value: number, language: Language): string {
  return withDecimalSign(String(Number(value.toFixed(2))), language);
}

export function showPercent(percent: number, language: Language): string {
  const whole = Math.round(percent);
  return language === 'tr' ? `%${whole}` : `${whole}%`;
}
