import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';
import type { PaperViewProps } from './printing';

export function WebPaperView({ html, label }: PaperViewProps) {
  const source = useMemo(() => ({ html }), [html]);
  // The system may end a web view's process to free memory, which leaves it blank for good.
  const [life, setLife] = useState(0);
  const revive = () => setLife(life + 1);

  return (
    <WebView
      key={life}
      aria-label={label}
      source={source}
      originWhitelist={['*']}
      javaScriptEnabled={false}
      dataDetectorTypes={['none']}
      // Android would otherwise enlarge the text, but not the page, by the system's font size.
      textZoom={100}
      setBuiltInZoomControls
      setDisplayZoomControls={false}
      onContentProcessDidTerminate={revive}
      onRenderProcessGone={revive}
      style={styles.clear}
    />
  );
}

const styles = StyleSheet.create({ clear: { backgroundColor: 'transparent' } });
