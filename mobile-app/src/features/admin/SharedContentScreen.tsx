import { Screen, type ScreenProps } from '../../components/Screen';
import { useStrings } from '../../lib/i18n/useStrings';
import { adminStrings } from './strings';

/** An administrator's changes never wait on the phone, so the usual offline strip would mislead. */
export function SharedContentScreen(screen: ScreenProps) {
  return <Screen offlineText={useStrings(adminStrings)('offline')} {...screen} />;
}
