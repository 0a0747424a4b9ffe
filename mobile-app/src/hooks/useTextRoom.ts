import { useWindowDimensions } from 'react-native';

const NARROWEST_PHONE = 320;
const ROOMY_FROM = 350;
const ROOM_FOR_TWO_COLUMNS = 260;
const LARGEST_FIXED_SCALE = 1.5;

/** True on a small phone or with large text, where a row should drop its ornaments. */
export function useIsCramped(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < ROOMY_FROM;
}

/** True when text is so large for the screen that a label must go above its value. */
export function useHasLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < ROOM_FOR_TWO_COLUMNS;
}

/** How far text can grow and still fit as it does on the narrowest phone. For parts that do not scroll. */
export function useFittingScale(): number {
  return Math.min(LARGEST_FIXED_SCALE, Math.max(1, useWindowDimensions().width / NARROWEST_PHONE));
}
