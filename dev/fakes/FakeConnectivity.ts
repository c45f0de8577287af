import type { Connectivity } from '@/platform/Connectivity';

import { Emitter } from './Emitter';

export class FakeConnectivity implements Connectivity {
  private readonly changes = new Emitter<boolean>();

  constructor(private isOnline = true) {}

  setOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    this.changes.emit(isOnline);
  }

  subscribeToConnectivity(listener: (isOnline: boolean) => void): () => void {
    listener(this.isOnline);
    return this.changes.subscribe(listener);
  }
}
