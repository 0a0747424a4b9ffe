import { defineStrings } from '../i18n/strings';
import { idField } from '../validation/fields';
import { missingRecord, parseOrRefuse, Refusal } from '../validation/refusal';
import {
  outcomeFieldsSchema,
  OUTCOMES_PER_COURSE,
  outcomeSchema,
  weeksInOrder,
  type Outcome,
} from './outcome';

const strings = defineStrings('outcomeEditing', {
  en: { courseFull: 'A course may have at most {{limit}} outcomes.' },
  tr: { courseFull: 'Bir derste en çok {{limit}} kazanım olabilir.' },
});

export const newOutcomeSchema = outcomeSchema
  .extend({ id: idField.optional() })
  .check(weeksInOrder);

/** An administrator's edit: from a course's outcomes to what they become, and the one concerned. */
export type CourseEdit = (stored: readonly Outcome[]) => { outcomes: Outcome[]; outcome: Outcome };

function outcomeWithId(stored: readonly Outcome[], id: string): Outcome {
  const outcome = stored.find((candidate) => candidate.id === id);
  if (!outcome) throw missingRecord();
  return outcome;
}

/** It goes before the first outcome of a later week, or else last. The same id adds nothing. */
export function addingOutcome(added: Outcome): CourseEdit {
  return (stored) => {
    const outcomes = [...stored];
    const repeat = stored.find(({ id }) => id === added.id);
    if (repeat) return { outcomes, outcome: repeat };
    if (stored.length >= OUTCOMES_PER_COURSE) {
      const reason = strings.phrase('courseFull', { limit: OUTCOMES_PER_COURSE });
      throw new Refusal(429, 'course_full', reason);
    }
    const outcome = { ...added, subject: stored[0]?.subject ?? added.subject };
    const later = stored.findIndex(({ week }) => (week ?? 0) > (added.week ?? Infinity));
    outcomes.splice(later < 0 ? stored.length : later, 0, outcome);
    return { outcomes, outcome };
  };
}

export function amendingOutcome(id: string, patch: object): CourseEdit {
  return (stored) => {
    const before = outcomeWithId(stored, id);
    const fields = parseOrRefuse(outcomeFieldsSchema.check(weeksInOrder), { ...before, ...patch });
    const outcome = { ...before, ...fields };
    return { outcomes: stored.map((one) => (one === before ? outcome : one)), outcome };
  };
}

export function removingOutcome(id: string): CourseEdit {
  return (stored) => ({
    outcomes: stored.filter((one) => one.id !== id),
    outcome: outcomeWithId(stored, id),
  });
}
