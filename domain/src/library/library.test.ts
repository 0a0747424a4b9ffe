import { expect, test } from 'vitest';
import { showFileSize } from './fileSize';
import { MAX_PARCEL_BYTES, pickFiles } from './selection';

const sized = (...sizes) => sizes.map((sizeBytes, at) => ({ id: String(at), sizeBytes }));
const pickAll = (files) => () =>
  pickFiles(
    files,
    files.map(({ id }) => id),
  );
const refusal = (status) => expect.objectContaining({ status });

test('a file chosen twice goes once, in the order chosen', () => {
  expect(pickFiles(sized(1, 2), ['1', '0', '1']).map(({ id }) => id)).toEqual(['1', '0']);
});

test('a mail takes ten files and 17 MB, and no more', () => {
  expect(pickAll(sized(...Array(10).fill(1)))()).toHaveLength(10);
  expect(pickAll(sized(...Array(11).fill(1)))).toThrow(refusal(400));
  expect(pickAll(sized(MAX_PARCEL_BYTES - 1, 1))()).toHaveLength(2);
  expect(pickAll(sized(MAX_PARCEL_BYTES, 1))).toThrow(refusal(413));
});

test('sizes are shown with the language’s decimal sign', () => {
  expect([
    showFileSize(1, 'tr'),
    showFileSize(2_500_000, 'tr'),
    showFileSize(2_500_000, 'en'),
  ]).toEqual(['1 KB', '2,4 MB', '2.4 MB']);
});
