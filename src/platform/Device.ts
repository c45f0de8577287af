export interface Device {
  /** The version shown in the app stores, such as "1.0.0". */
  readonly appVersion: string;
  /** BCP 47 tag used to format dates and numbers. */
  readonly locale: string;
  /** Returns the operating system's id for this installation, which can change after an update. */
  getUniqueId(): Promise<string>;
  /** Opens this app's page in the system settings. */
  openAppSettings(): Promise<void>;
  /** Calls `listener` each time the app returns to the foreground. Returns an unsubscribe function. */
  subscribeToForeground(listener: () => void): () => void;
}
