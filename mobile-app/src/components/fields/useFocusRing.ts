import { useState } from 'react';
import type { TextInputProps } from 'react-native';
import { useInputStyles } from './Field';

type Handlers = Pick<TextInputProps, 'onFocus' | 'onBlur'>;

/** The style of an input's box while it has the focus, and the handlers that follow it. */
export function useFocusRing({ onFocus, onBlur }: Handlers = {}) {
  const [focused, setFocused] = useState(false);
  const styles = useInputStyles();
  const handlers: Handlers = {
    onFocus(event) {
      setFocused(true);
      onFocus?.(event);
    },
    onBlur(event) {
      setFocused(false);
      onBlur?.(event);
    },
  };
  return { ring: focused && styles.focused, handlers };
}
