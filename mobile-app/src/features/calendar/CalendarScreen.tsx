import { Screen } from '../../components/Screen';
import { useStrings } from '../../lib/i18n/useStrings';
import { shellStrings } from '../shell/strings';

export function CalendarScreen() {
  return (
    <Screen tab title={useStrings(shellStrings)('calendar')}>
      {null}
    </Screen>
  );
}
