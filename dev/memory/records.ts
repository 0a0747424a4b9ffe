import { randomUUID } from 'node:crypto';
import { dayOf } from '@divit/domain/dates/days';
import { localize } from '@divit/domain/i18n/language';
import { classIdOf } from '@divit/domain/records/ancestry';
import { applyEdit, targetKey, type EditContext } from '@divit/domain/records/applyEdit';
import { definitionOf, RECORD_KINDS, type RecordKind } from '@divit/domain/records/catalogue';
import type { AnyRow } from '@divit/domain/records/definition';
import { ownerStamp } from '@divit/domain/records/publishing';
import { RECORDS_CHANGED } from '@divit/domain/sync/protocol';
import { missingRecord } from '@divit/domain/validation/refusal';
import type { MemoryCall, MemoryRoutes } from './state';

export function editContext({ state, account }: MemoryCall): EditContext {
  const content = localize(state.content, account.profile.language);
  return { now: state.clock(), today: dayOf(state.clock()), content, newId: randomUUID };
}

function rowsOf(call: MemoryCall, kind: RecordKind): AnyRow[] {
  const { records, profile } = call.account;
  const shared = kind === 'criteria-sets' ? editContext(call).content[kind] : [];
  return [
    ...shared.map((row) => ({ ...row, ownerId: null })),
    ...records.all(kind).map((row) => ({ ...row, ...ownerStamp(kind, profile.id) })),
  ];
}

function list(call: MemoryCall, kind: RecordKind): AnyRow[] {
  const {
    query,
    account: { records },
  } = call;
  const { references = [] } = definitionOf(kind);
  const classId =
    references.length > 0 && query.classId && records.need('classes', query.classId).id;
  const named = references.filter(
    ({ field, kind: target }) => query[field] && records.need(target, query[field]),
  );
  return rowsOf(call, kind)
    .filter((row) => !classId || classIdOf(records, kind, row) === classId)
    .filter((row) => named.every(({ field }) => row[field] === query[field]));
}

function write(call: MemoryCall, kind: RecordKind, op: string): AnyRow {
  const {
    account,
    state,
    ids: [id],
    body,
  } = call;
  const edit = { kind, op, data: { id: randomUUID(), ...(body as object), ...(id && { id }) } };
  const writes = applyEdit(account.records, edit, editContext(call));
  const row = account.records.get(kind, targetKey(edit)) ?? writes[0]?.before;
  if (!row) throw missingRecord();
  state.emit(account.profile.id, RECORDS_CHANGED);
  return { ...row, ...ownerStamp(kind, account.profile.id) };
}

function routesOf(kind: RecordKind): MemoryRoutes {
  return {
    [`GET /${kind}`]: (call) => list(call, kind),
    [`POST /${kind}`]: (call) => write(call, kind, 'create'),
    [`PUT /${kind}`]: (call) => write(call, kind, 'put'),
    [`DELETE /${kind}`]: (call) => write(call, kind, 'delete'),
    [`PATCH /${kind}/:id`]: (call) => write(call, kind, 'update'),
    [`DELETE /${kind}/:id`]: (call) => write(call, kind, 'delete'),
    [`GET /${kind}/:id`](call) {
      const row = rowsOf(call, kind).find(({ id }) => id === call.ids[0]);
      if (!row) throw missingRecord();
      return row;
    },
  };
}

export const recordRoutes: MemoryRoutes = Object.assign({}, ...RECORD_KINDS.map(routesOf));
