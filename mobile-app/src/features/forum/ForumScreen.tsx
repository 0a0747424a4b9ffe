import { Screen } from '../../components/Screen';
import { useStrings } from '../../lib/i18n/useStrings';
import { shellStrings } from '../shell/strings';

export function ForumScreen() {
  return (
    <Screen tab title={useStrings(shellStrings)('forum')}>
      {null}
    </Screen>
  );
}
