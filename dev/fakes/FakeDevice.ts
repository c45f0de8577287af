import { randomUUID } from 'node:crypto';

import type { Device } from '@/platform/Device';

import { Emitter } from './Emitter';

export class FakeDevice implements Device {
  readonly appVersion = '1.0.0';
  locale = 'en-GB';
  uniqueId: string = randomUUID();
  openedSettingsCount = 0;
  private readonly foregroundEvents = new Emitter();

  enterForeground(): void {
    this.foregroundEvents.emit();
  }

  async getUniqueId(): Promise<string> {
    return this.uniqueId;
  }

  async openAppSettings(): Promise<void> {
    this.openedSettingsCount += 1;
  }

  subscribeToForeground(listener: () => void): () => void {
    return this.foregroundEvents.subscribe(listener);
  }
}
