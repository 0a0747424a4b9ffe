import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { MenuCard } from '../../components/MenuCard';
import { useStrings } from '../../lib/i18n/useStrings';
import { archiveStrings } from './strings';

/** Nothing until there is an earlier year. */
export function ArchiveLink({ count }: { count: number }) {
  const t = useStrings(archiveStrings);
  if (count === 0) return null;
  return (
    <View style={styles.apart}>
      <MenuCard
        icon="archive"
        title={t('archive')}
        hint={t('archiveHint', { count })}
        onPress={() => router.push('/archive')}
      />
    </View>
  );
}

const styles = StyleSheet.create({ apart: { paddingTop: 8 } });
