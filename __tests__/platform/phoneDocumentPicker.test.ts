import { keepLocalCopy, pick, saveDocuments } from '@react-native-documents/picker';

import { phoneDocumentPicker } from '@/platform/phone/phoneDocumentPicker';

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
  saveDocuments: jest.fn(),
}));

const CONTENT_URI = 'content://com.android.providers.downloads.documents/document/msf%3A17';
const cancellation = Object.assign(new Error('user canceled'), { code: 'OPERATION_CANCELED' });

describe('pickDocument', () => {
  beforeEach(() => {
    pick.mockResolvedValue([{ uri: CONTENT_URI, name: 'Games 2025/26.csv', error: null }]);
  });

  it('copies a content URI to a path that does not depend on its display name', async () => {
    keepLocalCopy.mockImplementation(async ({ files: [{ uri, fileName }] }) => [
      { status: 'success', sourceUri: uri, localUri: `file:///app%20cache/${fileName}` },
    ]);
    expect(await phoneDocumentPicker.pickDocument()).toEqual({
      path: '/app cache/document',
      fileName: 'Games 2025/26.csv',
    });
  });

  it('rejects when the copy resolves with an error status', async () => {
    keepLocalCopy.mockResolvedValue([
      { status: 'error', sourceUri: CONTENT_URI, copyError: 'ENOSPC' },
    ]);
    await expect(phoneDocumentPicker.pickDocument()).rejects.toThrow('ENOSPC');
  });

  it('resolves to null on cancellation', async () => {
    pick.mockRejectedValue(cancellation);
    expect(await phoneDocumentPicker.pickDocument()).toBeNull();
  });
});

describe('saveDocument', () => {
  const saveBackup = () =>
    phoneDocumentPicker.saveDocument('/cache/My backup.zip', 'application/zip');

  it('saves a copy under the same file name', async () => {
    saveDocuments.mockResolvedValue([{ uri: CONTENT_URI, name: 'My backup.zip', error: null }]);
    expect(await saveBackup()).toBe(true);
    expect(saveDocuments).toHaveBeenLastCalledWith({
      sourceUris: ['file:///cache/My%20backup.zip'],
      fileName: 'My backup.zip',
      mimeType: 'application/zip',
      copy: true,
    });
  });

  it('rejects when the result holds an error', async () => {
    saveDocuments.mockResolvedValue([
      { uri: CONTENT_URI, name: null, error: 'No data was copied' },
    ]);
    await expect(saveBackup()).rejects.toThrow('No data was copied');
  });

  it('resolves to false on cancellation', async () => {
    saveDocuments.mockRejectedValue(cancellation);
    expect(await saveBackup()).toBe(false);
  });
});
