import { countFrom } from '../../../lists';
import type { Meeting } from '../../../meetings/meeting';
import { rosterOf } from '../../../records/kinds/students';
import type { HeldSource } from '../../form';
import type { Sheet } from '../../paper';
import { classTitle, dateOrDots, orDots, rosterCells, rosterColumns, sheetHead } from '../../parts';
import { minutesStrings as strings } from './strings';

const BLANK_ROWS = 40;
// The rows share one page while each still has room for a signature.
const ROWS_HEIGHT = 600;
const ROW_HEIGHT = { least: 15, most: 24 };

/** The sheet that goes round the room for parents to sign. */
export function parentsCircular(source: HeldSource, { circle, year, draft }: Meeting): Sheet {
  const { language, records } = source;
  const t = strings.in(language);
  const pupils = circle.schoolClass ? rosterOf(records, circle.schoolClass.id) : [];
  const ofClass = classTitle({ name: orDots(circle.schoolClass?.name ?? '') }, language);
  const rows =
    pupils.length > 0
      ? pupils.map((pupil, index) => [...rosterCells(pupil, index), pupil.parentName, ''])
      : countFrom(1, BLANK_ROWS).map((row) => [String(row), '', '', '', '']);
  const share = Math.floor(ROWS_HEIGHT / rows.length);
  return {
    orientation: 'portrait',
    ...sheetHead(source, year, `${ofClass} ${t('circular')}`),
    blocks: [
      { type: 'text', text: `${t('date')}: ${dateOrDots(draft.date)}` },
      {
        type: 'table',
        minRowHeight: Math.max(ROW_HEIGHT.least, Math.min(ROW_HEIGHT.most, share)),
        columns: [
          ...rosterColumns(language),
          { heading: t('parentName'), weight: 3 },
          { heading: t('signature'), weight: 2 },
        ],
        rows,
      },
    ],
  };
}
