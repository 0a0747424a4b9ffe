import { foldText } from '../../text/text';
import type { Outcome } from '../outcome';

export type OutcomeColumn = Exclude<keyof Outcome, 'id'>;

/** Folded, and with letters only. Where a table has two of one column's, the earlier name wins. */
const HEADINGS: Record<OutcomeColumn, string> = {
  subject: 'subject ders dersadi dersinadi subjectname course coursename brans',
  grade:
    'grade sinif sinifi sinifduzeyi sinifseviyesi gradelevel yeargroup class duzey seviye level year',
  unit: 'unit unite unitetema temaunite uniteadi unitetemaadi unittheme unittitle unitname tema temaadi theme ogrenmealani',
  topic:
    'topic konu konuicerikcercevesi icerikcercevesi konular konuadi topics topiccontent icerik content',
  week: 'week hafta haftalar haftasi haftano haftanumarasi haftaaraligi weeks weekno weeknumber weekrange ilkhafta baslangichaftasi firstweek startweek weekstart',
  weekEnd: 'weekend lastweek endweek sonhafta bitishaftasi',
  hours: 'unithours unitesaati hours saat derssaati saati lessonhours hour sure suresi duration',
  code: 'code kod kodu kazanimkodu kazanimno ogrenmeciktisikodu ciktikodu outcomecode',
  text: 'text kazanim kazanimlar kazanimmetni kazanimifadesi ogrenmeciktisi ogrenmeciktilari outcome outcomes outcometext learningoutcome learningoutcomes metin cikti objective objectives learningobjective',
  processComponents: 'processcomponents surecbilesenleri surecbileseni processcomponent components',
  assessment: 'assessment olcmevedegerlendirme olcmedegerlendirme degerlendirme olcme',
  socialEmotional:
    'socialemotional socialemotionallearning sosyalduygusalogrenme sosyalduygusalogrenmebecerileri',
  values: 'values degerler',
  literacy: 'literacy literacyskills okuryazarlikbecerileri okuryazarlik',
};

const KNOWN_HEADINGS = new Map(
  Object.entries(HEADINGS).flatMap(([column, names]) =>
    names.split(' ').map((name, rank) => [name, { column: column as OutcomeColumn, rank }]),
  ),
);

const ROWS_SEARCHED = 100;
const LONGEST_HEADING = 80;

const known = (text: string) => KNOWN_HEADINGS.get(foldText(text).replace(/[^a-z]/g, ''));

/** What a cell names as a heading, also with a remark or another language after it: Hafta (1-40). */
export function headingIn(cell: string) {
  if (cell.length > LONGEST_HEADING) return undefined;
  return known(cell) ?? known(cell.replace(/[([/][^]*/, ''));
}

export type HeadingRow = {
  index: number;
  cells: readonly string[];
  places: Partial<Record<OutcomeColumn, number>>;
  /** Headings that stand twice, so that neither column can be trusted to be the one meant. */
  doubled: string[];
};

function asHeadingRow(cells: readonly string[], index: number): HeadingRow {
  const row: HeadingRow = { index, cells, places: {}, doubled: [] };
  const ranks = new Map<OutcomeColumn, number>();
  cells.forEach((cell, place) => {
    const heading = headingIn(cell);
    if (!heading) return;
    const best = ranks.get(heading.column) ?? Infinity;
    if (heading.rank === best) row.doubled.push(cell.trim());
    if (heading.rank >= best) return;
    ranks.set(heading.column, heading.rank);
    row.places[heading.column] = place;
  });
  return row;
}

/** The row near the top that names most columns, so that title rows above it are passed over. */
export function findHeadingRow(rows: readonly (readonly string[])[]): HeadingRow | undefined {
  const named = ({ places }: HeadingRow) => Object.keys(places).length;
  return rows
    .slice(0, ROWS_SEARCHED)
    .map(asHeadingRow)
    .filter((row) => named(row) >= 2)
    .sort((a, b) => named(b) - named(a) || a.index - b.index)[0];
}
