import { useCallback, useLayoutEffect, useRef } from 'react';

/** One unchanging function that runs the newest `handle`, so that a keystroke need not redraw the keys. */
export function useSteadyHandler<Value>(handle: (value: Value) => void): (value: Value) => void {
  const newest = useRef(handle);
  useLayoutEffect(() => {
    newest.current = handle;
  });
  return useCallback((value) => newest.current(value), []);
}
