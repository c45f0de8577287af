import type { DeepLinks } from '@/platform/DeepLinks';

import { Emitter } from './Emitter';

export class FakeDeepLinks implements DeepLinks {
  private readonly urls = new Emitter<string>();

  /** `launchUrl` is the URL that launched the app. */
  constructor(public launchUrl: string | null = null) {}

  openUrl(url: string): void {
    this.urls.emit(url);
  }

  subscribeToUrls(listener: (url: string) => void): () => void {
    if (this.launchUrl !== null) {
      listener(this.launchUrl);
    }
    return this.urls.subscribe(listener);
  }
}
