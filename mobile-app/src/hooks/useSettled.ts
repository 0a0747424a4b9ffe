import { useEffect, useState } from 'react';

const TYPING_PAUSE_MS = 250;

/** The value once typing has paused, so that a search asks the server once and not at each key. */
export function useSettled<Value>(value: Value): Value {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [value]);
  return settled;
}
