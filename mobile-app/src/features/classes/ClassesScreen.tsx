import { Screen } from '../../components/Screen';
import { useStrings } from '../../lib/i18n/useStrings';
import { shellStrings } from '../shell/strings';

export function ClassesScreen() {
  return (
    <Screen tab title={useStrings(shellStrings)('classes')}>
      {null}
    </Screen>
  );
}
