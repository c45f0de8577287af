export interface Connectivity {
  /**
   * Calls `listener` with the current state and on each change, without any network request.
   * Returns an unsubscribe function.
   */
  subscribeToConnectivity(listener: (isOnline: boolean) => void): () => void;
}
