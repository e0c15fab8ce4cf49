import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';

// An address that fails this list is handed to another app, so all pass it and are refused below.
const ANY_ORIGIN = ['*'];

export function InvoicePreview({ html, label }: { html: string; label: string }): ReactElement {
  // The system may end a web view's process to free memory, and only a new view draws again.
  const [restarts, setRestarts] = useState(0);
  const restart = () => setRestarts(restarts + 1);
  return (
    <WebView
      key={restarts}
      aria-label={label}
      source={{ html }}
      javaScriptEnabled={false}
      originWhitelist={ANY_ORIGIN}
      onShouldStartLoadWithRequest={({ url }) => url === 'about:blank'}
      allowsLinkPreview={false}
      onContentProcessDidTerminate={restart}
      onRenderProcessGone={restart}
      style={styles.view}
    />
  );
}

const styles = StyleSheet.create({ view: { backgroundColor: 'transparent' } });
