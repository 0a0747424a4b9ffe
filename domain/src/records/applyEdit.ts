import { z } from 'zod';
import { idField } from '../validation/fields';
import { badField, missingRecord, parseOrRefuse, Refusal } from '../validation/refusal';
import { validationStrings as strings } from '../validation/strings';
import { classIdOf } from './ancestry';
import {
  definitionOf,
  dependantsOf,
  isRecordKind,
  keyFieldsOf,
  keyOf,
  RECORD_KINDS,
  type RecordKind,
} from './catalogue';
import type { AnyRow, RuleContext } from './definition';
import { mergedDraft } from './merge';
import type { RecordSet, RowWrite } from './recordSet';
import { sameValue } from './sameValue';

export type RecordEdit = { kind: RecordKind; op: string; data: AnyRow };

export type EditContext = RuleContext & {
  /** How many rows of a kind the account holds beyond those in the record set. */
  unloaded?: Partial<Record<RecordKind, number>>;
};

/** What names one record of each kind. */
export const keySchemas = Object.fromEntries(
  RECORD_KINDS.map((kind) => {
    const { shape } = definitionOf(kind).fields;
    return [
      kind,
      z.object(Object.fromEntries(keyFieldsOf(kind).map((name) => [name, shape[name]]))),
    ];
  }),
) as Record<RecordKind, z.ZodObject>;

/** The change as an edit of a record, unless it is of another kind or has no data to speak of. */
export function asRecordEdit(change: {
  kind: string;
  op: string;
  data: unknown;
}): RecordEdit | null {
  const { kind, op, data } = change;
  const isEdit = isRecordKind(kind) && typeof data === 'object' && data !== null;
  return isEdit ? { kind, op, data: data as AnyRow } : null;
}

export function targetKey({ kind, data }: RecordEdit): string {
  return keyOf(kind, parseOrRefuse(keySchemas[kind], data));
}

function checkReferences(records: RecordSet, kind: RecordKind, draft: AnyRow): void {
  const { references = [], tiedTo } = definitionOf(kind);
  if (tiedTo && idField.safeParse(draft[tiedTo.field]).success)
    records.need(tiedTo.kind, String(draft[tiedTo.field]));

  let sharedClassId: string | null = null;
  for (const { field, kind: target, borrowed } of references) {
    if (borrowed) continue;
    const classId = classIdOf(records, target, records.need(target, String(draft[field])));
    sharedClassId ??= classId;
    if (classId !== sharedClassId) throw badField(field, strings.phrase('otherClass'));
  }
}

function checkFixedFields(kind: RecordKind, previous: AnyRow, draft: AnyRow): void {
  const { fixed = [], references = [], cellKey } = definitionOf(kind);
  for (const field of cellKey ? fixed : [...fixed, ...references.map(({ field }) => field)]) {
    if (!sameValue(previous[field], draft[field])) throw badField(field, strings.phrase('fixed'));
  }
}

function checkRoom(records: RecordSet, kind: RecordKind, { unloaded }: EditContext): void {
  const { limit } = definitionOf(kind);
  if (limit && records.count(kind) + (unloaded?.[kind] ?? 0) >= limit) {
    throw new Refusal(429, 'account_full', strings.phrase('accountFull', { limit }));
  }
}

function store(records: RecordSet, edit: RecordEdit, key: string, context: EditContext) {
  const { kind } = edit;
  const { settle, cellKey } = definitionOf(kind);
  const previous: AnyRow | undefined = records.get(kind, key);
  const draft = mergedDraft(definitionOf(kind), edit.data, previous);

  checkReferences(records, kind, draft);
  if (previous) checkFixedFields(kind, previous, draft);
  else checkRoom(records, kind, context);

  const row = settle ? settle(draft, { ...context, records, previous }) : draft;
  if (!row) return previous ? [records.write(kind, key, undefined)] : [];
  if (cellKey) return [records.write(kind, key, row)];
  const createdAt = previous?.createdAt ?? context.now.toISOString();
  return [records.write(kind, key, { ...row, createdAt })];
}

/** Removes rows and all that hangs under them. The rows asked for come first in the result. */
function remove(records: RecordSet, kind: RecordKind, keys: readonly string[]): RowWrite[] {
  if (keys.length === 0) return [];
  const dependants = dependantsOf(kind).map((dependant) => ({
    ...dependant,
    rows: keys.flatMap((key) => records.pointingAt(dependant.kind, dependant.field, key)),
  }));
  if (dependants.some(({ borrowed, rows }) => borrowed && rows.length > 0)) {
    throw new Refusal(409, 'in_use', strings.phrase('inUse'));
  }
  return [
    ...keys.map((key) => records.write(kind, key, undefined)),
    ...dependants.flatMap(({ kind: child, rows }) =>
      remove(
        records,
        child,
        rows.map((row) => keyOf(child, row)),
      ),
    ),
  ];
}

/**
 * The one path of every edit, on the phone and on the server.
 * Gives the rows it wrote, or throws a Refusal and leaves the records as they were.
 */
export function applyEdit(records: RecordSet, edit: RecordEdit, context: EditContext): RowWrite[] {
  const { kind, op, data } = edit;
  if (op === 'create' && data.id === undefined) {
    return applyEdit(records, { kind, op, data: { ...data, id: context.newId() } }, context);
  }
  const key = targetKey(edit);
  const exists = records.get(kind, key) !== undefined;
  const isCell = definitionOf(kind).cellKey !== undefined;

  if (kind === 'criteria-sets' && context.content[kind].some(({ id }) => id === key)) {
    throw new Refusal(403, 'read_only', strings.phrase('readOnly'));
  }
  if (op === 'delete') return exists ? remove(records, kind, [key]) : [];
  if (isCell ? op !== 'put' : op !== 'create' && op !== 'update') {
    throw badField('op', strings.phrase('wrongOperation'));
  }
  if (op === 'create' && exists) return [];
  if (op === 'update' && !exists) throw missingRecord();
  return store(records, edit, key, context);
}
