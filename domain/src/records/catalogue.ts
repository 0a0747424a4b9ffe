import type { z } from 'zod';
import type { AnyRow, KindDefinition, Reference } from './definition';
import { assessmentKind } from './kinds/assessments';
import { calendarEntryKind } from './kinds/calendarEntries';
import { classKind } from './kinds/classes';
import { coursePlanKind, ownOutcomesKind } from './kinds/coursePlans';
import { criteriaSetKind } from './kinds/criteriaSets';
import { dutyListKind } from './kinds/dutyLists';
import { homeworkItemKind, markKind } from './kinds/homework';
import { inspectionTickKind } from './kinds/inspectionTicks';
import { interviewKind } from './kinds/interviews';
import { lessonKind } from './kinds/lessons';
import { measurementKind } from './kinds/measurements';
import { meetingDraftKind } from './kinds/meetingDrafts';
import { participationKind } from './kinds/participation';
import { scoreKind } from './kinds/scores';
import { seatingPlanKind } from './kinds/seatingPlans';
import { studentKind } from './kinds/students';

/** Every kind of record that a teacher owns, under its route's name. Parents come first. */
const catalogue = {
  classes: classKind,
  students: studentKind,
  'homework-items': homeworkItemKind,
  marks: markKind,
  'criteria-sets': criteriaSetKind,
  assessments: assessmentKind,
  scores: scoreKind,
  measurements: measurementKind,
  interviews: interviewKind,
  participation: participationKind,
  'seating-plans': seatingPlanKind,
  lessons: lessonKind,
  'duty-lists': dutyListKind,
  'calendar-entries': calendarEntryKind,
  'inspection-ticks': inspectionTickKind,
  'meeting-drafts': meetingDraftKind,
  'course-plans': coursePlanKind,
  'own-outcomes': ownOutcomesKind,
};

type Catalogue = typeof catalogue;
export type RecordKind = keyof Catalogue;
export type RowOf<Kind extends RecordKind> = Parameters<NonNullable<Catalogue[Kind]['shelf']>>[0];
export type InputOf<Kind extends RecordKind> = z.input<Catalogue[Kind]['fields']>;

export const RECORD_KINDS = Object.keys(catalogue) as RecordKind[];

export function isRecordKind(name: string): name is RecordKind {
  return Object.hasOwn(catalogue, name);
}

/** A kind's definition for code that treats all kinds alike. */
export function definitionOf(kind: RecordKind): KindDefinition {
  return catalogue[kind] as unknown as KindDefinition;
}

const ID_KEY = ['id'];

export function keyFieldsOf(kind: RecordKind): readonly string[] {
  return definitionOf(kind).cellKey ?? ID_KEY;
}

/** The key of a cell, from the values of its kind's `cellKey` in order. */
export function cellKey(...parts: readonly unknown[]): string {
  return parts.join('/');
}

export function firstOfKey(key: string): string {
  return key.split('/', 1)[0] ?? key;
}

export function keyOf(kind: RecordKind, row: AnyRow): string {
  return cellKey(...keyFieldsOf(kind).map((field) => row[field]));
}

export function parentOf(kind: RecordKind): Reference | undefined {
  return definitionOf(kind).references?.[0];
}

/** The kinds whose rows point at `target`, each with the field that does and whether the database deletes them. */
export function dependantsOf(target: RecordKind): (Reference & { cascades: boolean })[] {
  return RECORD_KINDS.flatMap((kind) => {
    const { references = [], tiedTo } = definitionOf(kind);
    return references
      .concat(tiedTo ?? [])
      .filter((reference) => reference.kind === target)
      .map((reference) => ({
        ...reference,
        kind,
        cascades: !reference.borrowed && reference !== tiedTo,
      }));
  });
}
