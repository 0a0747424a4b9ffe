import type { Outcome } from '@divit/domain/outcomes/outcome';
import { buildPaper, coursesOfOrder, orderOfRequest } from '@divit/domain/papers/catalogue';
import type { HeldSource } from '@divit/domain/papers/form';
import { paperLetter, type Letter } from '@divit/domain/requests/letter';
import type { NewRequest } from '@divit/domain/requests/request';
import { recordsIn, type PackedBucket } from '@divit/domain/sync/buckets';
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

/** A request with its records still in buckets, which cross to a thread at little cost. */
type UnparsedOrder = Omit<HeldSource, 'records'> & {
  request: NewRequest;
  buckets: Record<string, PackedBucket>;
};

function parsedSource({ request, buckets, ...held }: UnparsedOrder): HeldSource {
  return { ...held, records: recordsIn(buckets) };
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
