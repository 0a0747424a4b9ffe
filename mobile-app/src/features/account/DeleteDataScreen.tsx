import { deletionStrings } from '@divit/domain/account/ownership';
import { accessRefusals } from '@divit/domain/account/signIn';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CheckRow } from '../../components/fields/CheckRow';
import { Screen } from '../../components/Screen';
import { Words } from '../../components/Words';
import { useAction } from '../../hooks/useAction';
import { useOwnProfile } from '../../hooks/useRecords';
import { useStrings } from '../../lib/i18n/useStrings';
import { useOverlays } from '../../providers/overlays';
import { useDesk, useSession } from '../../providers/session';
import { accountStrings } from './strings';
import { useExport } from './useExport';

export function DeleteDataScreen() {
  const [t, promise] = [useStrings(accountStrings), useStrings(deletionStrings)];
  const session = useSession();
  const { server } = useDesk();
  const { email } = useOwnProfile();
  const { confirm } = useOverlays();
  const exporting = useExport();
  const [eraseForumText, setEraseForumText] = useState(false);

  const deleting = useAction(async () => {
    const question = {
      title: t('confirmTitle'),
      message: `${email}\n\n${promise('phones')}`,
      action: promise('confirm'),
      danger: true,
    };
    if (!(await confirm(question))) return;
    await server.send('DELETE', '/me', { eraseForumText });
    session.endedBy.set(accessRefusals.accountDeleted());
    await session.leave('wipe');
  });

  return (
    <Screen
      title={promise('title')}
      subtitle={email}
      offlineText={t('offline')}
      footer={
        <Button
          look="danger"
          icon="trash-2"
          label={promise('title')}
          busy={deleting.busy}
          disabled={exporting.busy}
          onPress={deleting.run}
        />
      }
    >
      <Card tone="danger">
        <Words ink="danger">{promise('goes')}</Words>
      </Card>
      <Card>
        <Words type="cardTitle">{t('keepCopy')}</Words>
        <Words ink="muted">{t('exportHint')}</Words>
        <Button
          look="secondary"
          icon="download"
          label={t('export')}
          busy={exporting.busy}
          onPress={exporting.run}
        />
      </Card>
      <Card>
        <Words>{promise('stays')}</Words>
        <CheckRow
          label={promise('eraseText')}
          value={eraseForumText}
          onChange={setEraseForumText}
        />
      </Card>
    </Screen>
  );
}
