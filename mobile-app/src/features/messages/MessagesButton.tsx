import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { UnreadCount } from '../../components/Badge';
import { GlyphButton } from '../../components/Button';
import { useStrings } from '../../lib/i18n/useStrings';
import { messageStrings } from './strings';
import { useUnreadTotal } from './useUnreadTotal';

export function MessagesButton() {
  const t = useStrings(messageStrings);
  const count = useUnreadTotal();
  const label = count > 0 ? `${t('title')}, ${t('unread', { count })}` : t('title');
  return (
    <View style={styles.place}>
      <GlyphButton
        look="secondary"
        icon="mail"
        label={label}
        onPress={() => router.push('/messages')}
      />
      <View aria-hidden style={styles.badge}>
        <UnreadCount count={count} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  place: { marginHorizontal: 4 },
  badge: { position: 'absolute', top: -6, right: -5, pointerEvents: 'none' },
});
