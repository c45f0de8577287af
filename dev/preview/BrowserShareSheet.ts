import type { Dialogs } from '@/platform/Dialogs';
import type { DocumentPicker } from '@/platform/DocumentPicker';
import type { ShareSheet } from '@/platform/ShareSheet';

/** Downloads a shared file, and offers to copy shared text. */
export class BrowserShareSheet implements ShareSheet {
  constructor(
    private readonly documentPicker: DocumentPicker,
    private readonly dialogs: Dialogs,
  ) {}

  shareFile(path: string, mimeType: string): Promise<boolean> {
    return this.documentPicker.saveDocument(path, mimeType);
  }

  async shareText(text: string): Promise<boolean> {
    const choice = await this.dialogs.showDialog({
      title: 'Share',
      message: text,
      actions: [{ value: 'copy', label: 'Copy' }],
      cancelLabel: 'Cancel',
    });
    if (choice === null) {
      return false;
    }
    await navigator.clipboard.writeText(text);
    return true;
  }
}
