import { schoolYearOf } from '@divit/domain/dates/schoolYear';
import { LAST_PLAN_WEEK, outcomeSchema } from '@divit/domain/outcomes/outcome';
import type { HeldSource, PaperSource } from '@divit/domain/papers/form';
import type { Block } from '@divit/domain/papers/paper';
import { DOTTED_LINE } from '@divit/domain/papers/parts';
import { scheduleYear } from '@divit/domain/plans/schedule';
import { applyEdit, type RecordEdit } from '@divit/domain/records/applyEdit';
import { RecordSet } from '@divit/domain/records/recordSet';
import { LAST_GRADE, type Course } from '@divit/domain/validation/fields';
import { starterId } from '../starters';
import { SHORT_DOTS, subjectOf } from './formParts';

// A blank form is the app's own paper, built for a class or course that has no contents.
// So the two never differ in layout.

export const BLANK_ID = starterId('library', 'blank');

export const blankCourse = (source: HeldSource): Course => ({
  subject: subjectOf(source) || SHORT_DOTS,
  grade: source.profile.subjects[0]?.grade ?? LAST_GRADE,
});

/** Her profile and the shared content, with only the records that `edits` make and a dotted outcome each week. */
export function blankSource(source: HeldSource, edits: RecordEdit[] = []): PaperSource {
  const { today, content } = source;
  const records = new RecordSet();
  let made = 0;
  const newId = () => starterId('blank', String(made++));
  for (const edit of edits)
    applyEdit(records, edit, { today, now: new Date(today), content, newId });

  const dotted = {
    unit: SHORT_DOTS,
    topic: SHORT_DOTS,
    text: DOTTED_LINE,
    processComponents: DOTTED_LINE,
  };
  const sharedOutcomes = (course: Course) =>
    scheduleYear([], content.calendar, schoolYearOf(today)).weeks.map(({ number }) =>
      outcomeSchema.parse({
        ...course,
        ...dotted,
        id: newId(),
        week: Math.min(number, LAST_PLAN_WEEK),
      }),
    );
  return { ...source, records, sharedOutcomes };
}

export const blankClass = (source: HeldSource): RecordEdit => ({
  kind: 'classes',
  op: 'create',
  data: { ...blankCourse(source), id: BLANK_ID, name: SHORT_DOTS },
});

/** Rubs out what the blank records put into a box of facts: all of it, or the facts with some labels. */
export function withoutFacts(block: Block, only?: readonly string[]): Block {
  if (block.type !== 'facts') return block;
  const facts = block.facts.map((fact) =>
    (only?.includes(fact.label) ?? true) ? { ...fact, value: DOTTED_LINE } : fact,
  );
  return { ...block, facts };
}
