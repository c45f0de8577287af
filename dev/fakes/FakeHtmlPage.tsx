import { useEffect, useImperativeHandle, type ComponentType, type ReactElement } from 'react';
import { View } from 'react-native';

import type { HtmlViewProps } from '@/platform/HtmlView';

import { Emitter } from './Emitter';

/** The page's side of an `HtmlView` that runs no HTML. */
export interface FakeHtmlPage {
  HtmlView: ComponentType<HtmlViewProps>;
  /** Messages that the app posted to the page. */
  postedMessages: string[];
  /** Sends `message` from the page to every mounted `HtmlView`. */
  emitMessage(message: string): void;
}

export function createFakeHtmlPage(): FakeHtmlPage {
  const postedMessages: string[] = [];
  const pageMessages = new Emitter<string>();

  function HtmlView({ ref, accessibilityLabel, onMessage }: HtmlViewProps): ReactElement {
    useImperativeHandle(ref, () => ({ postMessage: message => postedMessages.push(message) }), []);
    useEffect(() => pageMessages.subscribe(onMessage), [onMessage]);
    return <View accessibilityLabel={accessibilityLabel} />;
  }

  return { HtmlView, postedMessages, emitMessage: message => pageMessages.emit(message) };
}
