import { NO_CONTENT } from '@divit/domain/content/sharedContent';
import { groupInto, sumOf } from '@divit/domain/lists';
import { expect, test } from 'vitest';
import { paperSource } from '../../../../test/support/paperSource';
import { starterFiles, starterFormsById } from './index';

const files = starterFiles();
const sheetsOf = (title, source) =>
  starterFormsById.get(files.find((file) => file.title === title).id).sheets(source);
const tablesOf = (sheets) =>
  sheets.flatMap(({ blocks }) => blocks).filter(({ type }) => type === 'table');

test('a new server has 31 forms in five categories', () => {
  const counts = [...groupInto(files, ({ category }) => category)].map(([category, { length }]) => [
    category,
    length,
  ]);
  expect(Object.fromEntries(counts)).toEqual({
    general: 7,
    meeting: 7,
    plan: 4,
    additionalPlan: 7,
    inspection: 6,
  });
});

test.each([
  ['in Turkish', paperSource()],
  ['in English', paperSource({ language: 'en' })],
  [
    'for a primary teacher',
    paperSource({ profile: { subjects: [{ subject: 'Türkçe', grade: 1 }] } }),
  ],
  ['for a teacher with no subjects', paperSource({ profile: { subjects: [] } })],
  ['when all shared content has been deleted', { ...paperSource(), content: NO_CONTENT }],
])('every form has her details, whole rows and no placeholder left, %s', (_, source) => {
  for (const { title } of files) {
    const sheets = sheetsOf(title, source);
    const text = JSON.stringify(sheets);
    expect(text, title).toContain('BİLİM ORTAOKULU');
    expect(text, title).toMatch(/Işıl K(URGU|urgu)/);
    expect(text, title).not.toMatch(/\{\{|undefined|NaN|\|/);
    for (const { columns, rows } of tablesOf(sheets)) {
      const widths = rows
        .filter(Array.isArray)
        .map((row) => sumOf(row.map((cell) => cell.span ?? 1)));
      expect(new Set(widths), title).toEqual(new Set([columns.length]));
    }
  }
});

test.each(['2026-03-04', '2026-10-05', '2040-10-05'])(
  'the guidance plan has each of its 36 outcomes once, on %s',
  (today) => {
    const [{ rows }] = tablesOf(sheetsOf('Sınıf Rehberlik Planı', paperSource({ today })));
    const numbers = rows
      .filter(Array.isArray)
      .flatMap(([, work]) => work.match(/^\d+(?=\. )/gm) ?? []);
    expect(numbers.map(Number)).toEqual(Array.from({ length: 36 }, (_, at) => at + 1));
    expect(rows.flatMap(({ band }) => band ?? []).join(' ')).toBe(
      'EYLÜL EKİM KASIM ARALIK OCAK ŞUBAT MART NİSAN MAYIS HAZİRAN',
    );
  },
);

test('the club plan takes its special days from the calendar and is approved with OLUR', () => {
  const [sheet] = sheetsOf('Kulüp Yıllık Çalışma Planı', paperSource());
  const november = tablesOf([sheet])[0].rows.find(([month]) => month.text === 'KASIM');
  expect(november[3]).toContain('Öğretmenler Günü');
  expect(sheet.signatures.approval).toMatchObject({ verdict: 'OLUR', name: 'İlker ŞABLON' });
  expect(sheet.signatures.signers.map(({ role }) => role)).toEqual([
    'Danışman Öğretmen',
    'Öğrenci Kulübü Temsilcisi',
    'Sosyal Etkinlikler Kurul Başkanı',
  ]);
});

test('a petition says MÜDÜRLÜĞÜNE once, even if she typed Müdürlüğü in her school’s name', () => {
  const source = paperSource({ profile: { schoolName: 'Bilim İlkokulu Müdürlüğü' } });
  expect(sheetsOf('Mazeret İzni Dilekçesi', source)[0].title[0]).toBe('BİLİM İLKOKULU MÜDÜRLÜĞÜNE');
});

test('the annual plan template has a column for hours, and nothing to delete before she types', () => {
  const sheets = sheetsOf('Yıllık Plan Şablonu', paperSource());
  const [{ columns, rows }] = tablesOf(sheets);
  expect(columns.slice(0, 3).map(({ heading }) => heading)).toEqual(['AY', 'HAFTA', 'SAAT']);
  expect(rows.filter(Array.isArray).map((row) => row.slice(2, -1).join(''))).toEqual(
    Array(37).fill(''),
  );
  expect(JSON.stringify(sheets)).not.toContain('toplam');
});
