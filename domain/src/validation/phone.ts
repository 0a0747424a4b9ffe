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
