import { randomUUID } from 'node:crypto';
import { storableYear } from '@divit/backend/content/calendar/entriesOfYear';
import { calendarListing, yearQuerySchema } from '@divit/domain/calendar/listing';
import { checkYearIsNew, yearDatesSchema } from '@divit/domain/calendar/yearDates';
import {
  CONTENT_KINDS,
  contentSchemas,
  type ContentKind,
} from '@divit/domain/content/sharedContent';
import { dayOf } from '@divit/domain/dates/days';
import { schoolYearOf } from '@divit/domain/dates/schoolYear';
import { tickedItems } from '@divit/domain/inspection/readiness';
import { lastSendings } from '@divit/domain/inspection/sendings';
import { CONTENT_CHANGED } from '@divit/domain/sync/protocol';
import { missingRecord, parseOrRefuse } from '@divit/domain/validation/refusal';
import { editContext } from './records';
import { requestsOf } from './requests';
import type { MemoryCall, MemoryRoutes, MemoryState } from './state';

type Item = { id: string };

function revise(state: MemoryState, kind: ContentKind, change: (items: Map<string, Item>) => void) {
  const items = new Map<string, Item>(state.content[kind].map((item) => [item.id, item]));
  change(items);
  state.content = { ...state.content, [kind]: [...items.values()] };
  for (const userId of state.accounts.keys()) state.emit(userId, CONTENT_CHANGED);
}

function adminRoutesOf(kind: ContentKind): MemoryRoutes {
  const find = ({ content }: MemoryState, id: unknown) =>
    content[kind].find((item) => item.id === id);

  function need({ state, ids }: MemoryCall): Item {
    const item = find(state, ids[0]);
    if (!item) throw missingRecord();
    return item;
  }

  function store(state: MemoryState, input: object): Item {
    const item = parseOrRefuse(contentSchemas[kind], input);
    revise(state, kind, (items) => items.set(item.id, item));
    return item;
  }

  return {
    [`GET /admin/${kind}`]: ({ state }) => state.content[kind],
    [`POST /admin/${kind}`]({ state, body }) {
      const input = { id: randomUUID(), ...(body as object) };
      return find(state, input.id) ?? store(state, input);
    },
    [`PATCH /admin/${kind}/:id`]: (call) =>
      store(call.state, { ...need(call), ...(call.body as object), id: call.ids[0] }),
    [`DELETE /admin/${kind}/:id`](call) {
      const item = need(call);
      revise(call.state, kind, (items) => items.delete(item.id));
      return item;
    },
  };
}

const yearAskedFor = (call: MemoryCall) =>
  parseOrRefuse(yearQuerySchema, call.query).academicYear ?? schoolYearOf(editContext(call).today);

const schoolRoutes: MemoryRoutes = {
  'GET /calendar'(call) {
    const { profile, records } = call.account;
    const own = { ownerId: profile.id, entries: records.all('calendar-entries') };
    const query = parseOrRefuse(yearQuerySchema, call.query);
    return calendarListing(editContext(call).content.calendar, own, query);
  },
  'GET /inspection-items'(call) {
    const items = editContext(call).content['inspection-items'];
    return tickedItems(items, call.account.records, yearAskedFor(call));
  },
  'GET /inspection-sendings': (call) =>
    lastSendings(requestsOf(call.account), yearAskedFor(call), dayOf),
  'POST /admin/calendar-years'(call) {
    const dates = parseOrRefuse(yearDatesSchema, call.body);
    checkYearIsNew(editContext(call).content.calendar, dates);
    const entries = storableYear(dates);
    revise(call.state, 'calendar', (items) => entries.forEach((item) => items.set(item.id, item)));
    return entries;
  },
};

export const contentRoutes: MemoryRoutes = Object.assign(
  {},
  schoolRoutes,
  ...CONTENT_KINDS.map(adminRoutesOf),
);
