/**
 * The platform's share sheet. Each method resolves to false if the user cancels. Android can also
 * report false after a completed share, so false must not undo anything.
 */
export interface ShareSheet {
  /**
   * `path` is a temporary file; Android shares only from `cacheDirectory`. The receiving app may
   * read it after the promise resolves, so keep it until the next launch.
   */
  shareFile(path: string, mimeType: string): Promise<boolean>;
  shareText(text: string): Promise<boolean>;
}
