import { forumRuleStrings } from '@divit/domain/forum/strings';
import { Notice } from '../../components/Notice';
import { useStrings } from '../../lib/i18n/useStrings';

export function SuspensionNotice() {
  return <Notice tone="warning" icon="lock" text={useStrings(forumRuleStrings)('suspended')} />;
}
