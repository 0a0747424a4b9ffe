import type { Language } from '@divit/domain/i18n/language';
import type { HomeworkItem } from '@divit/domain/records/kinds/homework';
import { createContext, use } from 'react';
import type { SharedValue } from 'react-native-reanimated';
import type { GridWidths } from './gridWidths';
import type { Marking } from './useMarking';

/** Past this, a phone would have no room for a name beside a mark. */
export const GRID_TEXT_SCALE = 1.4;

type Grid = {
  items: readonly HomeworkItem[];
  widths: GridWidths;
  marking: Marking;
  /** Read once here, rather than by each of some hundred cells. */
  language: Language;
  /** How far the grid has been scrolled sideways. */
  scrolled: SharedValue<number>;
};

export const GridContext = createContext<Grid | null>(null);

export function useHomeworkGrid(): Grid {
  const grid = use(GridContext);
  if (!grid) throw new Error('useHomeworkGrid needs HomeworkGrid above it');
  return grid;
}
