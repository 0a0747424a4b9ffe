import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Words } from '../../components/Words';
import { useAction } from '../../hooks/useAction';
import { useStrings } from '../../lib/i18n/useStrings';
import { useOverlays } from '../../providers/overlays';
import { useDesk } from '../../providers/session';
import { syncStrings } from './strings';

export function SetbackCard({ count }: { count: number }) {
  const t = useStrings(syncStrings);
  const { courier } = useDesk();
  const { confirm } = useOverlays();
  const sendBack = useAction(() => courier.resolveSetback('sendBack'));
  const takeServers = useAction(async () => {
    const question = {
      title: t('takeServers'),
      message: t('takeServersMessage'),
      action: t('takeServers'),
      danger: true,
    };
    if (await confirm(question)) await courier.resolveSetback('takeServers');
  });

  return (
    <Card tone="warning">
      <Words type="cardTitle" ink="warning">
        {t('setbackTitle')}
      </Words>
      <Words ink="warning">{t('setbackMessage', { count })}</Words>
      <Button
        icon="upload-cloud"
        label={t('sendBack')}
        busy={sendBack.busy}
        onPress={sendBack.run}
      />
      <Button
        look="secondary"
        label={t('takeServers')}
        disabled={sendBack.busy}
        onPress={takeServers.run}
      />
    </Card>
  );
}
