import { deletionStrings } from '@divit/domain/account/ownership';
import { router } from 'expo-router';
import { Column } from '../../components/Layout';
import { MenuCard } from '../../components/MenuCard';
import { useStrings } from '../../lib/i18n/useStrings';
import { accountStrings } from './strings';
import { useExport } from './useExport';

export function AccountCards() {
  const t = useStrings(accountStrings);
  const exporting = useExport();
  return (
    <Column gap={8}>
      <MenuCard
        icon="smartphone"
        title={t('devices')}
        hint={t('devicesHint')}
        onPress={() => router.push('/devices')}
      />
      <MenuCard
        icon="download"
        title={t('export')}
        hint={t(exporting.busy ? 'exporting' : 'exportHint')}
        onPress={exporting.run}
      />
      <MenuCard
        icon="trash-2"
        title={useStrings(deletionStrings)('title')}
        hint={t('deleteHint')}
        onPress={() => router.push('/delete-data')}
      />
    </Column>
  );
}
