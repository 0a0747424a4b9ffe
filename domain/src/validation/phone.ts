import { z } from 'zod';
import { because } from './fields';
import { validationStrings } from './strings';

/** Drops spaces, punctuation and invisible characters, and turns the country code into 0. */
export function phoneDigits(typed: string): string {
  return typed
    .replace(/[\s\p{P}\p{C}\u2212]/gu, '')
    .replace(/^(?:\+900?|(?:00)?90(?=\d{10}$))/, '0');
}

/** A parent's phone, which may be left empty. */
export const phoneField = z
  .string()
  .max(60)
  .overwrite(phoneDigits)
  .refine((digits) => /^(\d{10,11})?$/.test(digits), because(validationStrings.phrase('phone')));

/** With the leading 0 that is often left off in typing, and that a spreadsheet drops. */
export const dialledPhone = (digits: string): string => digits.replace(/^(?=[1-9]\d{9}$)/, '0');

/** 0500 000 00 01 */
export const spacedPhone = (digits: string): string =>
  dialledPhone(digits).replace(/^(\d{4})(\d{3})(\d\d)(\d\d)$/, '$1 $2 $3 $4');
