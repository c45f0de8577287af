export interface GameNotification {
  id: string;
  title: string;
  body: string;
  /** The game that a tap opens. */
  gameId: string;
}

export interface ScheduledNotification extends GameNotification {
  /** Milliseconds since the Unix epoch. */
  triggerTime: number;
}

export interface LocalNotifications {
  /** Resolves to whether notifications are allowed, prompting the user if possible. */
  requestPermission(): Promise<boolean>;
  showNotification(notification: GameNotification): Promise<void>;
  /** Makes `notifications` the complete set of pending notifications. */
  replaceScheduledNotifications(notifications: ScheduledNotification[]): Promise<void>;
  /**
   * Calls `listener` for each tapped notification, including the one that launched the app.
   * Returns an unsubscribe function.
   */
  subscribeToTaps(listener: (gameId: string) => void): () => void;
}
