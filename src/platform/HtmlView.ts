import type { Ref } from 'react';

export interface HtmlViewHandle {
  /** Dispatches a `message` event on the page's `window`, with `message` as its `data`. */
  postMessage(message: string): void;
}

/** Props of the view that displays a self-contained page and refuses all navigation. */
export interface HtmlViewProps {
  ref?: Ref<HtmlViewHandle>;
  html: string;
  accessibilityLabel: string;
  /** Receives each string that the page passes to `window.ReactNativeWebView.postMessage`. */
  onMessage: (message: string) => void;
}
