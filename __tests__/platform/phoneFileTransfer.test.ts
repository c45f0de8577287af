import { downloadFile, stopDownload } from '@dr.pogodin/react-native-fs';
import { File } from 'expo-file-system';

import { phoneFileTransfer } from '@/platform/phone/phoneFileTransfer';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  downloadFile: jest.fn(),
  stopDownload: jest.fn(),
}));
jest.mock('expo-file-system', () => ({ File: jest.fn() }));

const request = {
  url: 'https://media.test/photo',
  path: '/photos/a.jpg',
  headers: { Authorization: 'Bearer token' },
  timeoutMs: 5,
};

it('uploads with PUT and resolves to an error status', async () => {
  const upload = jest.fn().mockResolvedValue({ status: 403, body: '', headers: {} });
  File.mockImplementation(() => ({ upload }));
  expect(await phoneFileTransfer.uploadFile(request)).toBe(403);
  expect(upload).toHaveBeenCalledWith(
    request.url,
    expect.objectContaining({ httpMethod: 'PUT', headers: request.headers }),
  );
});

it('aborts an upload after timeoutMs', async () => {
  File.mockImplementation(() => ({
    upload: (_url, { signal }) =>
      new Promise((_resolve, reject) => {
        signal.addEventListener('abort', () => reject(new Error('The operation was aborted.')));
      }),
  }));
  await expect(phoneFileTransfer.uploadFile(request)).rejects.toThrow('aborted');
});

it('resolves a download to its status', async () => {
  downloadFile.mockReturnValue({
    jobId: 1,
    promise: Promise.resolve({ jobId: 1, statusCode: 404, bytesWritten: 0 }),
  });
  expect(await phoneFileTransfer.downloadFile(request)).toBe(404);
});

it('rejects a download on a network failure', async () => {
  downloadFile.mockReturnValue({
    jobId: 2,
    promise: Promise.reject(new Error('Unable to resolve host')),
  });
  await expect(phoneFileTransfer.downloadFile(request)).rejects.toThrow('Unable to resolve host');
});

it('stops and rejects a download that never settles', async () => {
  downloadFile.mockReturnValue({ jobId: 3, promise: new Promise(() => {}) });
  await expect(phoneFileTransfer.downloadFile(request)).rejects.toThrow('timeoutMs 5');
  expect(stopDownload.mock.calls).toEqual([[3]]);
});
