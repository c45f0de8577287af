import type { Device } from '@/platform/Device';

import packageJson from '../../package.json';

export class BrowserDevice implements Device {
  readonly appVersion = packageJson.version;
  readonly locale = Intl.DateTimeFormat().resolvedOptions().locale;

  constructor(private readonly deviceName: string) {}

  async getUniqueId(): Promise<string> {
    return this.deviceName;
  }

  /** The preview denies no permission, so it has no settings page. */
  async openAppSettings(): Promise<void> {}

  subscribeToForeground(listener: () => void): () => void {
    window.addEventListener('focus', listener);
    return () => window.removeEventListener('focus', listener);
  }
}
