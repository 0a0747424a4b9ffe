import type { Terms, TermsText } from '@divit/domain/account/terms';
import { QueryClient, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { Dialog } from '../../components/Dialog';
import { MenuCard } from '../../components/MenuCard';
import { WhenRead } from '../../components/States';
import { Words } from '../../components/Words';
import { READ_DEFAULTS } from '../../lib/api/keptReads';
import { useStrings } from '../../lib/i18n/useStrings';
import { useSession } from '../../providers/session';
import { termsStrings } from './strings';
import { TermsBody } from './TermsBody';

/** The privacy notice and forum rules, for someone about to create an account. */
export function TermsPreview() {
  const { server } = useSession();
  const [reads] = useState(() => new QueryClient(READ_DEFAULTS));
  const read = useQuery(
    { queryKey: ['/terms'], queryFn: () => server.get<Terms>('/terms') },
    reads,
  );
  const [opened, setOpened] = useState<TermsText | null>(null);

  return (
    <>
      <Words type="small" ink="muted">
        {useStrings(termsStrings)('agreement')}
      </Words>
      <WhenRead read={read}>
        {({ privacy, rules }) => (
          <>
            <MenuCard
              icon="lock"
              title={privacy.title}
              hint={privacy.summary}
              onPress={() => setOpened(privacy)}
            />
            <MenuCard
              icon="flag"
              title={rules.title}
              hint={rules.summary}
              onPress={() => setOpened(rules)}
            />
          </>
        )}
      </WhenRead>
      {opened && (
        <Dialog title={opened.title} onClose={() => setOpened(null)}>
          <TermsBody {...opened} />
        </Dialog>
      )}
    </>
  );
}
