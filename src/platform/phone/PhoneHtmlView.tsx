import { useImperativeHandle, useMemo, useReducer, useRef, type ReactElement } from 'react';
import { WebView } from 'react-native-webview';

import type { HtmlViewProps } from '../HtmlView';

/** The library opens a URL outside `originWhitelist` in the browser, without asking the handler. */
const ALL_ORIGINS = ['*'];

const INLINE_PAGE_URL = 'about:blank';

export function PhoneHtmlView({
  ref,
  html,
  accessibilityLabel,
  onMessage,
}: HtmlViewProps): ReactElement {
  const webViewRef = useRef<WebView>(null);
  const source = useMemo(() => ({ html }), [html]);
  // A web view stays blank after the system ends its content process.
  const [webViewKey, remountWebView] = useReducer((key: number) => key + 1, 0);

  useImperativeHandle(
    ref,
    () => ({
      // The library's postMessage dispatches on `document` on Android and on `window` on iOS.
      postMessage: data =>
        webViewRef.current?.injectJavaScript(
          `window.dispatchEvent(new MessageEvent('message', ${JSON.stringify({ data })}));`,
        ),
    }),
    [],
  );

  return (
    <WebView
      key={webViewKey}
      ref={webViewRef}
      source={source}
      accessibilityLabel={accessibilityLabel}
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={request => request.url === INLINE_PAGE_URL}
      setSupportMultipleWindows={false}
      allowsLinkPreview={false}
      scrollEnabled={false}
      nestedScrollEnabled
      setBuiltInZoomControls={false}
      textZoom={100}
      onMessage={event => onMessage(event.nativeEvent.data)}
      onContentProcessDidTerminate={() => remountWebView()}
      onRenderProcessGone={() => remountWebView()}
    />
  );
}
