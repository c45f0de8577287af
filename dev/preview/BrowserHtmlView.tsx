import { useEffect, useImperativeHandle, useMemo, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { HtmlViewProps } from '@/platform/HtmlView';

const BRIDGE_SCRIPT = `<script>
  window.ReactNativeWebView = { postMessage: message => parent.postMessage(message, '*') };
</script>`;
const FRAME_STYLE = { position: 'absolute', width: '100%', height: '100%', border: 0 } as const;

export function BrowserHtmlView({
  ref,
  html,
  accessibilityLabel,
  onMessage,
}: HtmlViewProps): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const bridgedHtml = useMemo(() => html.replace('<script', `${BRIDGE_SCRIPT}<script`), [html]);

  useImperativeHandle(
    ref,
    () => ({ postMessage: message => frameRef.current?.contentWindow?.postMessage(message, '*') }),
    [],
  );

  useEffect(() => {
    function handleMessage(event: MessageEvent<string>): void {
      if (event.source === frameRef.current?.contentWindow) {
        onMessage(event.data);
      }
    }
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, [onMessage]);

  return (
    <View style={styles.container}>
      <iframe
        ref={frameRef}
        title={accessibilityLabel}
        sandbox="allow-scripts"
        srcDoc={bridgedHtml}
        style={FRAME_STYLE}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
});
