import { countFrom } from '../../../lists';
import type { Meeting } from '../../../meetings/meeting';
import { rosterOf } from '../../../records/kinds/students';
import type { HeldSource } from '../../form';
import type { Sheet } from '../../paper';
import { classTitle, orDots, rosterCells, rosterColumns, sheetHead } from '../../parts';
import { minutesStrings as strings } from './strings';

const BLANK_ROWS = 30;

/** The sheet that goes round the room for parents to sign. */
export function parentsCircular(source: HeldSource, { circle, year }: Meeting): Sheet {
  const { language, records } = source;
  const t = strings.in(language);
  const pupils = circle.schoolClass ? rosterOf(records, circle.schoolClass.id) : [];
  const ofClass = classTitle({ name: orDots(circle.schoolClass?.name ?? '') }, language);
  return {
    orientation: 'portrait',
    ...sheetHead(source, year, `${ofClass} ${t('circular')}`),
    blocks: [
      {
        type: 'table',
        minRowHeight: 18,
        columns: [
          ...rosterColumns(language),
          { heading: t('parentName'), weight: 3 },
          { heading: t('signature'), weight: 2 },
        ],
        rows:
          pupils.length > 0
            ? pupils.map((pupil, index) => [...rosterCells(pupil, index), pupil.parentName, ''])
            : countFrom(1, BLANK_ROWS).map((row) => [String(row), '', '', '', '']),
      },
    ],
  };
}
