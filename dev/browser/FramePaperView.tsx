import { defineStrings } from '@divit/domain/i18n/strings';
import { GlyphButton } from '@divit/mobile-app/src/components/Button';
import { useStrings } from '@divit/mobile-app/src/lib/i18n/useStrings';
import type { PaperViewProps } from '@divit/mobile-app/src/lib/printing/printing';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

const strings = defineStrings('framePaperView', {
  en: { zoomIn: 'Zoom in', zoomOut: 'Zoom out' },
  tr: { zoomIn: 'Yakınlaştır', zoomOut: 'Uzaklaştır' },
});

/** A frame knows no viewport and no pinch, so it is scaled to fit, and a button zooms it. */
export function FramePaperView({ html, width, label }: PaperViewProps) {
  const t = useStrings(strings);
  const [room, setRoom] = useState({ width, height: 0 });
  const [zoomed, setZoomed] = useState(false);
  const fitted = room.width / width || 1;
  const scale = zoomed ? Math.max(1, fitted * 1.5) : fitted;

  return (
    <View style={styles.fill} onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}>
      <iframe
        title={label}
        srcDoc={html}
        sandbox="allow-same-origin"
        style={{
          position: 'absolute',
          border: 0,
          width: room.width / scale,
          height: room.height / scale,
          transform: `scale(${scale})`,
          transformOrigin: '0 0',
        }}
      />
      <GlyphButton
        look="secondary"
        icon={zoomed ? 'zoom-out' : 'zoom-in'}
        label={t(zoomed ? 'zoomOut' : 'zoomIn')}
        onPress={() => setZoomed(!zoomed)}
        style={styles.corner}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  corner: { position: 'absolute', right: 12, bottom: 12 },
});
