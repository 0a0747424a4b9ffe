import { z } from 'zod';
import { defineStrings } from '../../i18n/strings';
import { sumOf } from '../../lists';
import {
  outcomeFieldsSchema,
  OUTCOMES_PER_COURSE,
  planWeekField,
  weeksInOrder,
  type OutcomeFields,
} from '../../outcomes/outcome';
import { OUTCOME_KEY, type Moves } from '../../plans/placing';
import { because, courseSchema, proseField, wholeField } from '../../validation/fields';
import { badField } from '../../validation/refusal';
import { validationStrings } from '../../validation/strings';
import type { KindDefinition } from '../definition';
import { byItem, type Merger } from '../merge';

const strings = defineStrings('coursePlanRules', {
  en: { tooLong: 'Your own outcomes for one course may hold {{limit}} characters in all.' },
  tr: {
    tooLong: 'Bir ders için kendi kazanımlarınız toplam en fazla {{limit}} karakter olabilir.',
  },
});

export const MOST_WEEKLY_HOURS = 40;
export const LONGEST_HABIT = 2000;
/** They live on the phone, whose storage is small. */
const OWN_OUTCOME_CHARACTERS = 300_000;

export const weeklyHoursField = wholeField(1, MOST_WEEKLY_HOURS);
export const habitField = proseField(LONGEST_HABIT);

/** A teacher's own way of teaching one subject and grade. */
const coursePlanFields = courseSchema.extend({
  weeklyHours: weeklyHoursField.nullable().default(null),
  methods: habitField.default(''),
  materials: habitField.default(''),
  /** Merged per outcome; null puts one back. */
  moves: z.record(z.string().regex(OUTCOME_KEY), planWeekField.nullable()).default({}),
});
export type CoursePlan = Omit<z.output<typeof coursePlanFields>, 'moves'> & { moves: Moves };

export const coursePlanKind: KindDefinition<typeof coursePlanFields, CoursePlan> = {
  fields: coursePlanFields,
  cellKey: ['grade', 'subject'],
  limit: 500,
  settle(draft, { previous }) {
    const moves = Object.entries({ ...previous?.moves, ...draft.moves }).filter(
      (move): move is [string, number] => move[1] !== null,
    );
    if (moves.length > OUTCOMES_PER_COURSE) {
      const limit = OUTCOMES_PER_COURSE;
      throw badField('moves', validationStrings.phrase('listTooBig', { limit }));
    }
    return { ...draft, moves: Object.fromEntries(moves) };
  },
};

const charactersOf = (outcome: OutcomeFields) => Object.values(outcome).join('').length;

const ownOutcomesFields = courseSchema.extend({
  outcomes: z
    .array(outcomeFieldsSchema.check(weeksInOrder))
    .min(1)
    .max(OUTCOMES_PER_COURSE)
    .refine(
      (outcomes) => sumOf(outcomes.map(charactersOf)) <= OWN_OUTCOME_CHARACTERS,
      because(strings.phrase('tooLong', { limit: OWN_OUTCOME_CHARACTERS })),
    ),
});
type OwnOutcomes = z.output<typeof ownOutcomesFields>;

/** Her outcomes have no ids, so each is known by all its fields, and a repeat by its turn too. */
function named(outcomes: OutcomeFields[]) {
  const turns = new Map<string, number>();
  return outcomes.map((outcome) => {
    const fields = JSON.stringify(outcome, Object.keys(outcomeFieldsSchema.shape));
    turns.set(fields, (turns.get(fields) ?? 0) + 1);
    return { name: fields + turns.get(fields), outcome };
  });
}
const byName = byItem<ReturnType<typeof named>[number]>(({ name }) => name);
const mergeOutcomes: Merger<OutcomeFields[]> = (seen, wanted, stored) =>
  byName(named(seen), named(wanted), named(stored)).map(({ outcome }) => outcome);

export const ownOutcomesKind: KindDefinition<typeof ownOutcomesFields, OwnOutcomes> = {
  fields: ownOutcomesFields,
  cellKey: ['grade', 'subject'],
  limit: 60,
  merge: { outcomes: mergeOutcomes },
  empty: { outcomes: [] },
  shelf: () => 'outcomes',
};
