import type { SignedInDevice } from '@divit/domain/account/ownership';
import { showDay } from '@divit/domain/dates/dayNames';
import { dayOfMoment } from '@divit/domain/dates/moments';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Column, Row } from '../../components/Layout';
import { LongList } from '../../components/LongList';
import { GlyphTile } from '../../components/MenuCard';
import { Screen } from '../../components/Screen';
import { WhenRead } from '../../components/States';
import { Words } from '../../components/Words';
import { useAction } from '../../hooks/useAction';
import { useServerQuery } from '../../hooks/useServerQuery';
import { useIsCramped } from '../../hooks/useTextRoom';
import { useStrings } from '../../lib/i18n/useStrings';
import { useOverlays } from '../../providers/overlays';
import { useDesk } from '../../providers/session';
import { accountStrings } from './strings';

const PATH = '/me/sessions';
const dateOf = (moment: string) => showDay(dayOfMoment(moment));

function DeviceCard({ deviceName, current, createdAt, lastUsedAt }: SignedInDevice) {
  const t = useStrings(accountStrings);
  return (
    <Card>
      <Row gap={12}>
        {!useIsCramped() && <GlyphTile icon="smartphone" />}
        <Column gap={0} grow>
          <Row wrap>
            <Words type="strong">{deviceName || t('unnamed')}</Words>
            {current && <Badge tone="success" icon="check" text={t('thisDevice')} />}
          </Row>
          <Words type="small" ink="muted">
            {t('used', { first: dateOf(createdAt), last: dateOf(lastUsedAt) })}
          </Words>
        </Column>
      </Row>
    </Card>
  );
}

export function DevicesScreen() {
  const t = useStrings(accountStrings);
  const { server } = useDesk();
  const { confirm } = useOverlays();
  const read = useServerQuery<SignedInDevice[]>(PATH, { staleTime: 0 });

  const signOutOthers = useAction(async () => {
    if (
      !(await confirm({
        title: t('signOutOthers'),
        message: t('signOutOthersMessage'),
        action: t('signOut'),
      }))
    )
      return;
    await server.send('DELETE', PATH);
    await read.refetch();
  });

  const hasOthers = read.data?.some(({ current }) => !current);
  return (
    <Screen
      title={t('devices')}
      subtitle={t('devicesHint')}
      offlineText={t('offline')}
      scroll={false}
      footer={
        hasOthers && (
          <Button
            icon="log-out"
            label={t('signOutOthers')}
            busy={signOutOthers.busy}
            onPress={signOutOthers.run}
          />
        )
      }
    >
      <WhenRead read={read}>
        {(devices) => (
          <LongList
            items={devices}
            keyOf={({ id }) => id}
            row={(device) => <DeviceCard {...device} />}
          />
        )}
      </WhenRead>
    </Screen>
  );
}
