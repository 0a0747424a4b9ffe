import type { Terms } from '@divit/domain/account/terms';
import { Card } from '../../components/Card';
import { Screen } from '../../components/Screen';
import { WhenRead } from '../../components/States';
import { useServerQuery } from '../../hooks/useServerQuery';
import { useLanguage, useStrings } from '../../lib/i18n/useStrings';
import { termsStrings } from './strings';
import { TermsBody } from './TermsBody';

function TermsScreen({ text }: { text: keyof Terms }) {
  const read = useServerQuery<Terms>('/terms', { query: { language: useLanguage() }, keep: true });
  return (
    <Screen title={useStrings(termsStrings)(text)}>
      <WhenRead read={read}>
        {(terms) => (
          <Card>
            <TermsBody {...terms[text]} />
          </Card>
        )}
      </WhenRead>
    </Screen>
  );
}

export const PrivacyScreen = () => <TermsScreen text="privacy" />;
export const ForumRulesScreen = () => <TermsScreen text="rules" />;
