import { useGutter } from '../theme/theme';

const NARROW_MARGIN = 12;

/** A style that lets a grid reach into the screen's gutters. */
export function useNarrowMargins() {
  return { marginHorizontal: NARROW_MARGIN - useGutter() };
}
