import { useSelector } from '@legendapp/state/react';
import { router, useRoute } from 'expo-router';
import { StyleSheet } from 'react-native';
import { Glyph } from '../../components/Glyph';
import { Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Words } from '../../components/Words';
import { problemOf } from '../../lib/i18n/problemOf';
import { useLanguage, useStrings } from '../../lib/i18n/useStrings';
import { useDesk, useOnline } from '../../providers/session';
import { syncStrings } from './strings';

/** Floats in the head's corner, so that its coming and going never moves a grid under her thumb. */
export function WaitingSign() {
  const t = useStrings(syncStrings);
  const { ledger } = useDesk();
  const count = useSelector(() => ledger.waitingCount());
  if (count === 0) return null;
  return (
    <Row gap={4} accessible role="img" aria-label={t('waiting', { count })} style={styles.sign}>
      <Glyph name="upload-cloud" size={13} />
      <Words type="caption" ink="muted" maxFontSizeMultiplier={1}>
        {count}
      </Words>
    </Row>
  );
}

export function SyncNotices({ offlineText }: { offlineText?: string }) {
  const t = useStrings(syncStrings);
  const language = useLanguage();
  const { ledger, courier } = useDesk();
  const online = useOnline();
  const count = useSelector(() => ledger.notSaved.items.get().length);
  const setBack = useSelector(() => courier.setback.get() !== null);
  const tooOld = useSelector(() => {
    const { code, message } = problemOf(courier.fault.get(), language);
    return code === 'app_too_old' ? message : '';
  });
  const elsewhere = useRoute().name !== 'not-saved';
  const openList = () => router.push('/not-saved');

  return (
    <>
      {!online && <Notice slim tone="warning" icon="wifi-off" text={offlineText ?? t('offline')} />}
      {!!tooOld && <Notice slim tone="danger" text={tooOld} />}
      {elsewhere && setBack && (
        <Notice slim tone="danger" text={t('setbackStrip')} onPress={openList} />
      )}
      {elsewhere && count > 0 && (
        <Notice slim tone="danger" text={t('refused', { count })} onPress={openList} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  sign: { position: 'absolute', top: 2, right: 0, pointerEvents: 'none' },
});
