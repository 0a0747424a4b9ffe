import type { CodeProof } from '@divit/domain/account/signIn';
import { useState } from 'react';
import { Dialog } from '../../components/Dialog';
import { MenuCard } from '../../components/MenuCard';
import { Words } from '../../components/Words';
import { useOwnProfile } from '../../hooks/useRecords';
import { useStrings } from '../../lib/i18n/useStrings';
import { useOverlays } from '../../providers/overlays';
import { useDesk } from '../../providers/session';
import { AddressStep } from '../signIn/AddressStep';
import { CodeStep } from '../signIn/CodeStep';
import { useCodeFlow } from '../signIn/useCodeFlow';
import { profileStrings } from './strings';

const PATH = '/me/doc-email';

function DocEmailDialog({ onClose }: { onClose: () => void }) {
  const t = useStrings(profileStrings);
  const { server, courier } = useDesk();
  const { toast } = useOverlays();
  const flow = useCodeFlow(server, PATH);

  async function confirm(proof: CodeProof) {
    await server.send('PUT', PATH, proof);
    await courier.syncNow();
    onClose();
    toast({ text: t('docEmailChanged', { email: flow.email }) });
  }

  return (
    <Dialog title={t('docEmail')} onClose={onClose}>
      {!flow.challengeId && <Words ink="muted">{t('docEmailIntro')}</Words>}
      {flow.challengeId ? <CodeStep flow={flow} onCode={confirm} /> : <AddressStep flow={flow} />}
    </Dialog>
  );
}

export function DocEmailCard() {
  const t = useStrings(profileStrings);
  const [changing, setChanging] = useState(false);
  return (
    <>
      <MenuCard
        icon="mail"
        title={t('docEmail')}
        hint={useOwnProfile().docEmail}
        onPress={() => setChanging(true)}
      />
      {changing && <DocEmailDialog onClose={() => setChanging(false)} />}
    </>
  );
}
