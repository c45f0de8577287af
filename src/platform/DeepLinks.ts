export interface DeepLinks {
  /**
   * Calls `listener` with each URL that opens the app, including the one that launched it.
   * Returns an unsubscribe function.
   */
  subscribeToUrls(listener: (url: string) => void): () => void;
}
