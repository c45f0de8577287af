/** The platform's share sheet. Each method resolves to false if the user cancels. */
export interface ShareSheet {
  /** The receiving app may read `path` after the promise resolves; keep it until the next launch. */
  shareFile(path: string, mimeType: string): Promise<boolean>;
  shareText(text: string): Promise<boolean>;
}
