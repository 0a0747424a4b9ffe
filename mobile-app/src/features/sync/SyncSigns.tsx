import { useSelector } from '@legendapp/state/react';
import { router, useRoute } from 'expo-router';
import { StyleSheet } from 'react-native';
import { useToneStyle } from '../../components/Card';
import { Glyph } from '../../components/Glyph';
import { Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Words } from '../../components/Words';
import { problemOf } from '../../lib/i18n/problemOf';
import { useLanguage, useStrings } from '../../lib/i18n/useStrings';
import { useDesk, useOnline } from '../../providers/session';
import { useGutter } from '../../theme/theme';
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

export function OfflineNotice({ text }: { text?: string }) {
  const t = useStrings(syncStrings);
  if (useOnline()) return null;
  return <Notice slim tone="warning" icon="wifi-off" text={text ?? t('offline')} />;
}

/** The offline strip in the room above a head, where it takes none from the rows. */
export function OfflineRibbon() {
  const t = useStrings(syncStrings);
  const look = [styles.ribbon, useToneStyle('warning'), { paddingHorizontal: useGutter() }];
  if (useOnline()) return null;
  return (
    <Row gap={6} accessible role="status" style={look}>
      <Glyph name="wifi-off" ink="warning" size={11} />
      <Words type="caption" ink="warning" numberOfLines={1} maxFontSizeMultiplier={1}>
        {t('offline')}
      </Words>
    </Row>
  );
}

export function SyncNotices() {
  const t = useStrings(syncStrings);
  const language = useLanguage();
  const { ledger, courier } = useDesk();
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
  ribbon: { position: 'absolute', top: 0, left: 0, right: 0, paddingVertical: 1 },
  sign: { position: 'absolute', top: 1, right: 0, pointerEvents: 'none' },
});
