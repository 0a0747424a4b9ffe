import { showDay, weekdayName } from '../../../dates/dayNames';
import { mondayOf } from '../../../dates/days';
import { FRIDAY } from '../../../dates/schoolWeeks';
import { byShift, type DutyDay } from '../../../duty/dutyWeek';
import { distinctNames, shiftName } from '../../../duty/names';
import { namesAt } from '../../../duty/posts';
import type { Language } from '../../../i18n/language';
import { distinct, groupInto } from '../../../lists';
import { locationsOf, type DutyList } from '../../../records/kinds/dutyLists';
import { capitals } from '../../../text/text';
import type { PaperColumn, PaperRow, TableBlock } from '../../paper';
import { dutyPaperStrings as strings } from './dutyStrings';

/** More would break surnames in two on a portrait page, so the rest go into further tables. */
const POSTS_PER_TABLE = 7;
const COLUMNS_IN_FULL_SIZE = 7;
const ROW_HEIGHT_FOR_A_PEN = 22;

type DutyGrid = { lists: DutyList[]; days: DutyDay[]; blank: boolean; language: Language };

/** Null is the administrator's column. */
function tableOf({ lists, days, blank, language }: DutyGrid, posts: (string | null)[]): TableBlock {
  const t = strings.in(language);
  const shifts = [...groupInto([...lists].sort(byShift), ({ shift }) => shift)];
  const split = shifts.some(([shift]) => shift !== 'allDay');

  function rowsOf({ date, weekday, holiday }: DutyDay): PaperRow[] {
    const when = [showDay(date), weekdayName(weekday, language)];
    if (holiday) {
      return [[...when, { text: holiday, shaded: true, span: posts.length + Number(split) }]];
    }
    const monday = mondayOf(date);
    return shifts.map(([shift, ofShift]) => {
      const filled = blank ? [] : ofShift.filter(({ weekStart }) => weekStart === monday);
      const names = posts.map((location) =>
        distinctNames(filled.flatMap((list) => namesAt(list, { weekday, location }))).join(',\n'),
      );
      return [
        ...when,
        ...(split ? [capitals(shiftName(shift, language), language)] : []),
        ...names,
      ];
    });
  }

  const isOneWeek = days.length <= FRIDAY;
  const columns: PaperColumn[] = [
    { heading: t('date'), width: 54 },
    { heading: t('day'), width: 56 },
    ...(split ? [{ heading: t('shift'), width: 58 }] : []),
    ...posts.map((location) =>
      location === null
        ? { heading: t('administrator'), width: 80 }
        : { heading: capitals(location, language) },
    ),
  ];
  return {
    type: 'table',
    dense: !isOneWeek || columns.length > COLUMNS_IN_FULL_SIZE,
    columns: columns.map((column) => ({ ...column, align: 'center' })),
    rows: days.flatMap(rowsOf),
    minRowHeight: blank || isOneWeek ? ROW_HEIGHT_FOR_A_PEN : undefined,
  };
}

export function dutyTables(grid: DutyGrid): TableBlock[] {
  const posts = [...distinct(grid.lists.flatMap(locationsOf)), null];
  const perTable = Math.ceil(posts.length / Math.ceil(posts.length / POSTS_PER_TABLE));
  const tables = groupInto(posts.entries(), ([at]) => Math.floor(at / perTable));
  return [...tables.values()].map((part) =>
    tableOf(
      grid,
      part.map(([, post]) => post),
    ),
  );
}
