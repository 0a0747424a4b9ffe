import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import { StyleSheet, View } from 'react-native';
import { UnreadCount } from '../../components/Badge';
import { Glyph } from '../../components/Glyph';
import { Tappable } from '../../components/Tappable';
import { Words } from '../../components/Words';
import { useStrings } from '../../lib/i18n/useStrings';
import { BRAND } from '../../theme/palette';
import { RADIUS } from '../../theme/theme';
import { useUnreadTotal } from '../messages/useUnreadTotal';
import { shellStrings } from './strings';

const TABS = [
  { name: 'classes', icon: 'users' },
  { name: 'documents', icon: 'file-text' },
  { name: 'forum', icon: 'message-circle' },
  { name: 'calendar', icon: 'calendar' },
  { name: 'more', icon: 'grid' },
] as const;

function FloatingTabBar({ state, navigation, insets }: BottomTabBarProps) {
  const t = useStrings(shellStrings);
  const unread = useUnreadTotal();
  return (
    <View role="navigation" style={[styles.place, { bottom: Math.max(insets.bottom, 12) }]}>
      <View role="tablist" style={styles.bar}>
        {TABS.map(({ name, icon }) => {
          const active = state.routes[state.index]?.name === name;
          const count = name === 'forum' ? unread : 0;
          const label = count > 0 ? t('withUnread', { tab: t(name), count }) : t(name);
          return (
            <Tappable
              key={name}
              role="tab"
              aria-selected={active}
              label={label}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}
            >
              <Glyph name={icon} size={20} ink={active ? 'gold' : 'onNavyMuted'} />
              <Words
                type="caption"
                ink={active ? 'gold' : 'onNavyMuted'}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={1.2}
              >
                {t(name)}
              </Words>
              <View style={styles.badge}>
                <UnreadCount count={count} />
              </View>
            </Tappable>
          );
        })}
      </View>
    </View>
  );
}

export function HomeTabs() {
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <FloatingTabBar {...props} />}>
      {TABS.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}

const styles = StyleSheet.create({
  place: {
    position: 'absolute',
    left: 16,
    right: 16,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  bar: {
    width: '100%',
    maxWidth: 520,
    flexDirection: 'row',
    paddingHorizontal: 6,
    borderRadius: RADIUS.tabBar,
    backgroundColor: BRAND.navy,
    boxShadow: BRAND.lift,
  },
  tab: { flexGrow: 1, alignItems: 'center', gap: 2, paddingVertical: 11 },
  badge: { position: 'absolute', top: 4, left: '54%' },
});
