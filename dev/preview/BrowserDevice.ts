import type { Device } from '@/platform/Device';

export class BrowserDevice implements Device {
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
