import { useState } from 'react';
import { useWindowDimensions, type NativeScrollEvent } from 'react-native';

const SHORT_SCREEN = 700;
// More than the bar's height, or the room that it frees would scroll the rows back and bring it out again.
const TUCK_AFTER = 120;

/** On a short screen a bar gives its room to the rows, from when they scroll until they are back at the top. */
export function useTuckAway(hasRows: boolean) {
  const { height, fontScale } = useWindowDimensions();
  const isShort = height / fontScale < SHORT_SCREEN;
  const [tucked, setTucked] = useState(false);
  if (tucked && !hasRows) setTucked(false);

  function onScroll({ nativeEvent }: { nativeEvent: NativeScrollEvent }) {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    // Bouncing past the end is not scrolling.
    const scrolled = Math.min(contentOffset.y, contentSize.height - layoutMeasurement.height);
    setTucked(isShort && scrolled > (tucked ? 0 : TUCK_AFTER));
  }
  return { tucked, onScroll };
}
