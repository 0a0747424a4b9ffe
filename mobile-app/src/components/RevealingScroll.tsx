import { createContext, use, useCallback, useRef } from 'react';
import { ScrollView, View, type ScrollViewProps } from 'react-native';

const RevealContext = createContext<(part: View) => void>(() => undefined);

/** Gives a function that scrolls a part of the nearest `RevealingScroll` to its top. */
export const useReveal = () => use(RevealContext);

export function RevealingScroll({ contentContainerStyle, children, ...rest }: ScrollViewProps) {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const reveal = useCallback((part: View) => {
    if (content.current)
      part.measureLayout(content.current, (_, y) => scroller.current?.scrollTo({ y }));
  }, []);

  return (
    <ScrollView ref={scroller} tabIndex={0} keyboardShouldPersistTaps="handled" {...rest}>
      <View ref={content} collapsable={false} style={contentContainerStyle}>
        <RevealContext value={reveal}>{children}</RevealContext>
      </View>
    </ScrollView>
  );
}
