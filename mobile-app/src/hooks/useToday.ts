import { dayOf, type Day } from '@divit/domain/dates/days';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../providers/session';

const CHECK_EVERY_MS = 60_000;

function watchTime(onChange: () => void) {
  const timer = setInterval(onChange, CHECK_EVERY_MS);
  const waking = AppState.addEventListener('change', onChange);
  return () => {
    clearInterval(timer);
    waking.remove();
  };
}

/** Today on the phone's clock. It turns over in an app that was left open overnight. */
export function useToday(): Day {
  const { clock } = useServices();
  return useSyncExternalStore(watchTime, () => dayOf(clock()));
}
