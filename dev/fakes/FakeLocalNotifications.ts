import type {
  GameNotification,
  LocalNotifications,
  ScheduledNotification,
} from '@/platform/LocalNotifications';

import { Emitter } from './Emitter';

export class FakeLocalNotifications implements LocalNotifications {
  isPermissionGranted = true;
  readonly shownNotifications: GameNotification[] = [];
  scheduledNotifications: ScheduledNotification[] = [];
  private readonly taps = new Emitter<string>();

  tapNotification({ gameId }: Pick<GameNotification, 'gameId'>): void {
    this.taps.emit(gameId);
  }

  async requestPermission(): Promise<boolean> {
    return this.isPermissionGranted;
  }

  async showNotification(notification: GameNotification): Promise<void> {
    this.shownNotifications.push(notification);
  }

  async replaceScheduledNotifications(notifications: ScheduledNotification[]): Promise<void> {
    this.scheduledNotifications = notifications;
  }

  subscribeToTaps(listener: (gameId: string) => void): () => void {
    return this.taps.subscribe(listener);
  }
}
