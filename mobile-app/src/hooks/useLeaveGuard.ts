import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { commonStrings } from '../lib/i18n/commonStrings';
import { useStrings } from '../lib/i18n/useStrings';
import { useOverlays } from '../providers/overlays';

export function useConfirmLeaving(): () => Promise<boolean> {
  const t = useStrings(commonStrings);
  const { confirm } = useOverlays();
  return () =>
    confirm({
      title: t('leaveTitle'),
      message: t('leaveMessage'),
      action: t('leave'),
      cancel: t('keepEditing'),
      danger: true,
    });
}

/** Asks before a screen with unsaved typing is left. Gives a function that lifts the guard after a save. */
export function useLeaveGuard(hasUnsaved: boolean): () => void {
  const navigation = useNavigation();
  const confirmLeaving = useConfirmLeaving();
  const lifted = useRef(false);

  usePreventRemove(hasUnsaved, async ({ data }) => {
    if (lifted.current || (await confirmLeaving())) navigation.dispatch(data.action);
  });
  return () => {
    lifted.current = true;
  };
}
