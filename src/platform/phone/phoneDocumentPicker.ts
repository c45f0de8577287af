import { errorCodes, keepLocalCopy, pick, saveDocuments } from '@react-native-documents/picker';

import type { DocumentPicker } from '../DocumentPicker';
import { catchCancellation } from './catchCancellation';
import { toFilePath, toFileUri } from './fileUris';

/** An Android provider's display name can be null or contain slashes, so the copy never uses it. */
const COPY_FILE_NAME = 'document';

export const phoneDocumentPicker: DocumentPicker = {
  async pickDocument() {
    // No type filter: providers report CSV, JSON and zip files under many MIME types.
    const documents = await catchCancellation(pick(), errorCodes.OPERATION_CANCELED);
    if (!documents) {
      return null;
    }
    const [{ uri, name }] = documents;
    const [copy] = await keepLocalCopy({
      files: [{ uri, fileName: COPY_FILE_NAME }],
      destination: 'cachesDirectory',
    });
    if (copy.status === 'error') {
      throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
    }
    return { path: toFilePath(copy.localUri), fileName: name ?? COPY_FILE_NAME };
  },

  async saveDocument(path, mimeType) {
    const request = saveDocuments({
      sourceUris: [toFileUri(path)],
      fileName: path.split('/').at(-1),
      mimeType,
      copy: true,
    });
    const documents = await catchCancellation(request, errorCodes.OPERATION_CANCELED);
    if (documents?.[0].error) {
      throw new Error(`saveDocuments failed: ${documents[0].error}`);
    }
    return documents !== null;
  },
};
