import { fireEvent, render, screen } from '@testing-library/react-native';
import { runInNewContext } from 'node:vm';
import { createRef } from 'react';

import { PhoneHtmlView } from '@/platform/phone/PhoneHtmlView';

const mockInjectJavaScript = jest.fn();

jest.mock('react-native-webview', () => {
  const { useImperativeHandle } = require('react');
  const { View } = require('react-native');
  function WebView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ injectJavaScript: mockInjectJavaScript }));
    return <View {...props} />;
  }
  return { WebView };
});

function renderHtmlView() {
  const ref = createRef();
  const onMessage = jest.fn();
  render(<PhoneHtmlView ref={ref} html="<p>" accessibilityLabel="Map" onMessage={onMessage} />);
  return { ref, onMessage, webView: screen.getByLabelText('Map') };
}

it('dispatches a message on window as unchanged text', () => {
  const message = `<b>"O'Neil" Park</b>\n\\'));`;
  renderHtmlView().ref.current.postMessage(message);
  const dispatchEvent = jest.fn();
  runInNewContext(mockInjectJavaScript.mock.lastCall[0], {
    window: { dispatchEvent },
    MessageEvent,
  });
  expect(dispatchEvent.mock.lastCall[0].data).toBe(message);
});

it("passes on the page's messages", () => {
  const { webView, onMessage } = renderHtmlView();
  fireEvent(webView, 'message', { nativeEvent: { data: 'ready' } });
  expect(onMessage).toHaveBeenCalledWith('ready');
});

it.each([
  ['about:blank', true],
  ['https://example.com/', false],
])('answers a request to load %s with %s', (url, isAllowed) => {
  expect(renderHtmlView().webView.props.onShouldStartLoadWithRequest({ url })).toBe(isAllowed);
});

it.each(['contentProcessDidTerminate', 'renderProcessGone'])('remounts after %s', eventName => {
  const { webView } = renderHtmlView();
  fireEvent(webView, eventName);
  expect(screen.getByLabelText('Map') === webView).toBe(false);
});
