import Share, { type ShareOptions } from 'react-native-share';

import type { ShareSheet } from '../ShareSheet';
import { toFileUri } from './fileUris';

async function openShareSheet(options: ShareOptions): Promise<boolean> {
  const result = await Share.open({ ...options, failOnCancel: false });
  return result.success;
}

export const phoneShareSheet: ShareSheet = {
  shareFile: (path, mimeType) => openShareSheet({ url: toFileUri(path), type: mimeType }),
  shareText: text => openShareSheet({ message: text }),
};
