import type { Outcome } from '@divit/domain/outcomes/outcome';
import { buildPaper, coursesOfOrder, orderOfRequest } from '@divit/domain/papers/catalogue';
import type { HeldSource } from '@divit/domain/papers/form';
import { RECORD_KINDS, type RecordKind } from '@divit/domain/records/catalogue';
import { RecordSet } from '@divit/domain/records/recordSet';
import { paperLetter, type Letter } from '@divit/domain/requests/letter';
import type { NewRequest } from '@divit/domain/requests/request';
import type { Course } from '@divit/domain/validation/fields';

/** What a request fixes when it is accepted. */
export type Packed = { letter: Letter; contents: string };

export function packPaper(
  request: NewRequest,
  source: HeldSource,
  outcomes: readonly Outcome[],
): Packed {
  const paper = buildPaper(orderOfRequest(request), source, outcomes);
  return { letter: paperLetter(source, request.type, paper), contents: JSON.stringify(paper) };
}

/** A request with each kind's records still as JSON text, which crosses to a thread at little cost. */
export type UnparsedOrder = Omit<HeldSource, 'records'> & {
  request: NewRequest;
  stored: Partial<Record<RecordKind, string>>;
};

function parsedSource({ request, stored, ...held }: UnparsedOrder): HeldSource {
  const records = new RecordSet();
  for (const kind of RECORD_KINDS) records.load(kind, JSON.parse(stored[kind] ?? '[]'));
  return { ...held, records };
}

export const coursesOfUnparsed = (order: UnparsedOrder): Course[] =>
  coursesOfOrder(orderOfRequest(order.request), parsedSource(order));

export const packUnparsed = ({
  order,
  outcomes,
}: {
  order: UnparsedOrder;
  outcomes: Outcome[];
}): Packed => packPaper(order.request, parsedSource(order), outcomes);
