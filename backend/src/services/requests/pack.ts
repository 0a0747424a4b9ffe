import {
  classesOfOrder,
  coursesOfOrder,
  orderOfRequest,
  requestForOrder,
  type PaperOrder,
} from '@divit/domain/papers/catalogue';
import type { HeldSource } from '@divit/domain/papers/form';
import { RecordSet } from '@divit/domain/records/recordSet';
import { libraryLetter } from '@divit/domain/requests/letter';
import { libraryParamsSchema, type NewRequest } from '@divit/domain/requests/request';
import { recordsIn } from '@divit/domain/sync/buckets';
import type { Course } from '@divit/domain/validation/fields';
import { parseOrRefuse } from '@divit/domain/validation/refusal';
import type { Backend } from '../../backend';
import type { Transaction } from '../../db/database';
import { packPaper, type Packed } from '../../papers/packPaper';
import { profileOf, type Account } from '../accounts.service';
import { readContent } from '../content.service';
import { packLibraryFiles } from '../libraryParcel.service';
import { outcomesOfCourses } from '../outcomes.service';
import { bucketsOf } from '../records.service';

type Owner = Omit<HeldSource, 'records'>;

async function packOrder(
  { workers }: Backend,
  tx: Transaction,
  owner: Owner,
  order: PaperOrder,
): Promise<Packed> {
  const [request, classes] = [requestForOrder(order), classesOfOrder(order)];
  const buckets = await bucketsOf(tx, owner.profile.id, classes);
  const outcomesOf = async (courses: Course[]) =>
    courses.flatMap(await outcomesOfCourses(tx, courses));

  if (classes !== 'all') {
    const source = { ...owner, records: recordsIn(buckets) };
    return packPaper(request, source, await outcomesOf(coursesOfOrder(order, source)));
  }
  // A whole account is too much to parse and build on the API's event loop. The file thread takes it:
  // the paper thread may be busy rendering, and an API process need not load the renderers at all.
  const unparsed = { ...owner, request, buckets };
  const courses = order.form.courses ? await workers.file.run('coursesOfUnparsed', unparsed) : [];
  return workers.file.run('packUnparsed', {
    order: unparsed,
    outcomes: await outcomesOf(courses),
  });
}

/** Checks a request's parameters, and fixes what its mail will hold. */
export async function packRequest(
  backend: Backend,
  tx: Transaction,
  account: Account,
  request: NewRequest,
): Promise<NewRequest & Packed> {
  const { language } = account;
  const content = (await readContent(tx))[language];
  const owner = { profile: profileOf(account), language, today: backend.today(), content };

  if (request.type !== 'libraryFiles') {
    const order = orderOfRequest(request);
    return { ...requestForOrder(order), ...(await packOrder(backend, tx, owner, order)) };
  }
  const params = parseOrRefuse(libraryParamsSchema, request.params);
  const parcel = await packLibraryFiles(tx, { ...owner, records: new RecordSet() }, params.fileIds);
  return {
    type: request.type,
    params,
    letter: libraryLetter(owner, parcel.titles),
    contents: JSON.stringify(parcel),
  };
}
