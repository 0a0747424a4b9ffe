import type { z } from 'zod';
import type { Phrase } from '../i18n/language';
import { validationStrings as strings } from './strings';

type Issue = z.core.$ZodIssue | z.core.$ZodRawIssue;

function measureOf(origin: string) {
  if (origin === 'string') return 'string';
  return origin === 'array' ? 'list' : 'number';
}

/** What to tell a person about one failed check, on a form or in the server's answer. */
export function issuePhrase(issue: Issue): Phrase {
  switch (issue.code) {
    case 'custom':
      return (issue.params?.phrase as Phrase | undefined) ?? strings.phrase('invalid');
    case 'invalid_type':
      if (issue.input === undefined || issue.input === null) return strings.phrase('required');
      if (issue.expected === 'int') return strings.phrase('wholeNumber');
      return strings.phrase(issue.expected === 'number' ? 'number' : 'invalid');
    case 'too_small':
      if (issue.origin === 'string' && issue.minimum === 1) return strings.phrase('required');
      return strings.phrase(`${measureOf(issue.origin)}TooSmall`, { limit: String(issue.minimum) });
    case 'too_big':
      return strings.phrase(`${measureOf(issue.origin)}TooBig`, { limit: String(issue.maximum) });
    case 'invalid_format':
      if (issue.input === '') return strings.phrase('required');
      if (issue.format === 'email') return strings.phrase('email');
      return strings.phrase(issue.format === 'date' ? 'date' : 'invalid');
    case 'invalid_value':
      if (issue.input === undefined) return strings.phrase('required');
      return strings.phrase('oneOf', { choices: issue.values.join(', ') });
    default:
      return strings.phrase('invalid');
  }
}
