import { sampleEdits } from '@divit/dev/sample/index';
import { expect, test } from 'vitest';
import { TEST_MONDAY, TEST_TODAY } from '../../../test/support/defaults';
import { makeOutcomes, TEST_COURSE } from '../../../test/support/outcomes';
import { paperSource } from '../../../test/support/paperSource';
import { MINUTES_REQUEST } from '../../../test/support/requests';
import { RECORD_KINDS } from '../records/catalogue';
import { RecordSet } from '../records/recordSet';
import { ACCOUNT_BUCKET, bucketOf, classBucket, rootOfBucket } from '../sync/buckets';
import { buildPaper, classesOfOrder, FORM_NAMES, orderPaper } from './catalogue';

const phone = paperSource({ edits: sampleEdits(TEST_TODAY) });
const outcomes = makeOutcomes(6);
const exam = phone.records.all('assessments').find(({ kind }) => kind === 'exam');

function loadedByServer(order) {
  const [classes, records] = [classesOfOrder(order), new RecordSet()];
  const isLoaded = (bucket) =>
    classes === 'all' ||
    [ACCOUNT_BUCKET, ...classes.map(classBucket)].includes(rootOfBucket(bucket));
  for (const kind of RECORD_KINDS) {
    const rows = phone.records.all(kind);
    records.load(
      kind,
      rows.filter((row) => isLoaded(bucketOf(phone.records, kind, row))),
    );
  }
  return { ...phone, records };
}

test.each(FORM_NAMES)('the mailed %s is the one that she previewed', (name) => {
  const order = orderPaper(name, {
    ...TEST_COURSE,
    ...(name === MINUTES_REQUEST.type && MINUTES_REQUEST.params),
    classId: exam.classId,
    assessmentId: exam.id,
    weekStart: TEST_MONDAY,
    dutyListId: phone.records.all('duty-lists')[0].id,
  });
  expect(buildPaper(order, loadedByServer(order), outcomes)).toEqual(
    buildPaper(order, phone, outcomes),
  );
});
