import { router } from 'expo-router';
import type { MenuAction } from '../../components/ActionMenu';
import { commonStrings } from '../../lib/i18n/commonStrings';
import { useStrings } from '../../lib/i18n/useStrings';

/** The way on from a screen that has no classes to show. */
export function useGoToClasses(): MenuAction {
  const label = useStrings(commonStrings)('goHome');
  return { icon: 'users', label, onPress: () => router.dismissTo('/classes') };
}
