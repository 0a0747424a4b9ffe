import { countFrom } from '@divit/domain/lists';
import { rosterColumns } from '@divit/domain/papers/parts';

const SENTENCE =
  'Öğrenci, günlük yaşamdan seçtiği durumları sayılarla açıklar ve çözümünü arkadaşlarıyla tartışır. ';

export const proseOf = (length) =>
  SENTENCE.repeat(Math.ceil(length / SENTENCE.length))
    .slice(0, length)
    .trim();
export const pupilName = (number) => `Kâmil Işık Çağrı${String(number).padStart(3, '0')}`;
export const paperOf = (...sheets) => ({ name: 'Deneme Belgesi', language: 'tr', sheets });

export function sheetOf(blocks, more = {}) {
  return {
    orientation: 'portrait',
    letterhead: ['T.C.', 'ÇANKAYA KAYMAKAMLIĞI', 'BİLİM ORTAOKULU MÜDÜRLÜĞÜ'],
    title: ['2025-2026 EĞİTİM-ÖĞRETİM YILI', '7/A SINIFI MATEMATİK DERSİ', 'DENEME ÇİZELGESİ'],
    blocks,
    signatures: {
      signers: [{ name: 'Elif KURGU', role: 'Matematik Öğretmeni' }],
      approval: {
        verdict: 'UYGUNDUR',
        date: '..... / ..... / ..........',
        name: 'Şule ÖRNEK',
        role: 'Okul Müdürü',
      },
    },
    ...more,
  };
}

/** A landscape class sheet with rotated headings. */
export function classSheet(students, criteria, labelLength = 34) {
  const columns = [
    ...rosterColumns('tr'),
    ...countFrom(1, criteria).map((at) => ({
      heading: `Ö${at} ${proseOf(labelLength - 4)} (10)`,
      rotated: true,
      align: 'center',
    })),
    { heading: 'TOPLAM PUAN', width: 44, align: 'center' },
  ];
  const rows = countFrom(1, students).map((at) => [
    String(at),
    String(100 + at),
    pupilName(at),
    ...countFrom(1, criteria).map((criterion) => String((at * criterion) % 11)),
    { text: String(40 + at), bold: true },
  ]);
  const facts = [
    { label: 'Görev', value: 'Oran ve orantı afişi' },
    { label: 'Tarih', value: '12.01.2026' },
  ];
  return sheetOf(
    [
      { type: 'facts', perRow: 2, facts },
      { type: 'table', dense: true, columns, rows },
    ],
    { orientation: 'landscape' },
  );
}

/** One of every block, each holding `text`. */
export function everyBlock(text) {
  const term = (group) =>
    ['TARİH', 'BOY (cm)'].map((heading) => ({ heading, group, align: 'center' }));
  return [
    {
      type: 'facts',
      perRow: 2,
      facts: [
        { label: 'Toplantı No', value: '1' },
        { label: 'Yer', value: 'Kitaplık' },
        { label: 'Katılanlar', value: text },
      ],
    },
    { type: 'heading', text: 'GÜNDEM MADDELERİ' },
    { type: 'list', numbered: true, items: ['Açılış ve yoklama', text, proseOf(200)] },
    { type: 'text', text: `${proseOf(300)}\n${text}` },
    { type: 'list', items: [text] },
    {
      type: 'table',
      columns: [...rosterColumns('tr'), ...term('1. DÖNEM'), ...term('2. DÖNEM')],
      rows: [
        ['1', '12', text, '01.10.2025', '150', '02.03.2026', '153'],
        { band: 'ARA TATİL' },
        [{ text: 'Toplam', span: 3, bold: true }, { text: '', open: true }, '1'],
      ],
    },
    { type: 'box', label: 'Görüşme Notları', text, minLines: 3 },
    {
      type: 'bars',
      bars: [
        { label: '1. soru', share: 0.75, value: '%75' },
        { label: '2. soru', share: 0, value: '%0' },
        { label: text, share: 1, value: '%100' },
      ],
    },
  ];
}
