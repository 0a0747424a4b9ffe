import { randomBytes } from 'node:crypto';
import { placeholderValues } from '@divit/domain/content/placeholders';
import fc from 'fast-check';
import { unzipSync, zipSync } from 'fflate';
import { expect, test } from 'vitest';
import { paperSource } from '../../../test/support/paperSource';
import { wordFile, wordParagraphs } from '../../../test/support/wordFile';
import { MAX_UNPACKED_DOCX_BYTES, unpackDocx } from './docxParts';
import { docxHasPlaceholders, fillDocx } from './docxPlaceholders';

const values = placeholderValues(paperSource());
const refusal = (status) => expect.objectContaining({ status });

function claimingSize(bytes, size) {
  const zip = Buffer.from(bytes);
  zip.writeUInt32LE(size, zip.lastIndexOf('PK\x01\x02') + 24);
  return zip;
}

test('a placeholder is filled however Word cut it into runs', () => {
  const text = 'Okul: {{schoolName}}, {{ academicYear }}{{teacherName}} {tek}';
  fc.assert(
    fc.property(fc.array(fc.nat(text.length)), (places) => {
      const cuts = [0, ...places.toSorted((a, b) => a - b)];
      const bytes = wordFile({ document: [cuts.map((cut, at) => text.slice(cut, cuts[at + 1]))] });
      expect(wordParagraphs(fillDocx({ bytes, values }))).toEqual([
        'Okul: Bilim Ortaokulu, 2025-2026Işıl Kurgu {tek}',
      ]);
    }),
    { seed: 5, numRuns: 50 },
  );
});

test('headers and footers are filled, and pictures are left alone', () => {
  const picture = new Uint8Array([137, 80, 78, 71, 0, 255]);
  const bytes = wordFile(
    { document: [['Metin']], header2: [['{{school', 'Name}}']], footer1: [['{{principalName}}']] },
    { 'word/media/image1.png': picture },
  );
  const filled = fillDocx({ bytes, values });
  expect(wordParagraphs(filled, 'header2')).toEqual(['Bilim Ortaokulu']);
  expect(wordParagraphs(filled, 'footer1')).toEqual(['İlker Şablon']);
  expect(unzipSync(filled)['word/media/image1.png']).toEqual(picture);
});

test('a school name with markup in it stays text', () => {
  const schoolName = 'A & B </w:t><w:p> $& {{today}}';
  const bytes = wordFile({ document: [['{{schoolName}}']] });
  expect(wordParagraphs(fillDocx({ bytes, values: { ...values, schoolName } }))).toEqual([
    schoolName,
  ]);
});

test('braces in different paragraphs make no placeholder', () => {
  expect(docxHasPlaceholders(wordFile({ document: [['{{school'], ['Name}}']] }))).toBe(false);
});

test.each(['{{schoolName}', '{schoolName}}', '{ schoolName }'])(
  'the mistyped placeholder %s is refused by name, with the right spelling',
  async (typed) => {
    const upload = async () => docxHasPlaceholders(wordFile({ document: [['{{today}} ', typed]] }));
    const { fields } = await upload().catch((error) => error.describe('en'));
    expect(fields.file).toBe(`A brace is missing in ${typed}. Write {{schoolName}}.`);
  },
);

test('a damaged Word file is refused, so that no teacher is sent one that will not open', () => {
  const parts = unzipSync(wordFile({ document: [['Dilekçe']] }));
  const damaged = Buffer.from(zipSync(parts, { level: 0 }));
  damaged[damaged.indexOf('Dilek')] ^= 1;
  const inUtf16 = zipSync({ 'word/document.xml': Buffer.from('\ufeff<w:p></w:p>', 'utf16le') });
  for (const bytes of [damaged, inUtf16]) {
    expect(() => docxHasPlaceholders(bytes)).toThrow(refusal(400));
  }
});

test('a file that is not a Word document is refused', () => {
  for (const bytes of [Buffer.from('not a zip'), zipSync({ 'other.txt': new Uint8Array(3) })]) {
    expect(() => docxHasPlaceholders(bytes)).toThrow(refusal(400));
  }
});

test('a Word file cannot unpack past the limit, whatever size it claims', () => {
  const bytes = wordFile({ document: [[randomBytes(100_000).toString('hex')]] });
  expect(() => unpackDocx(claimingSize(bytes, MAX_UNPACKED_DOCX_BYTES + 1))).toThrow(refusal(413));
  expect(() => unpackDocx(claimingSize(bytes, 100))).toThrow(refusal(400));
});

test('a Word file may hold 5,000 placeholders and no more', () => {
  const holding = (count) => wordFile({ document: [['{{today}}'.repeat(count)]] });
  expect(docxHasPlaceholders(holding(5000))).toBe(true);
  expect(() => docxHasPlaceholders(holding(5001))).toThrow(refusal(400));
});
