import { downloadFile, stopDownload } from '@dr.pogodin/react-native-fs';
import { File } from 'expo-file-system';

import type { FileTransfer } from '../FileTransfer';
import { toFileUri } from './fileUris';

export const phoneFileTransfer: FileTransfer = {
  // A react-native-fs upload cannot be stopped on Android, and discards network errors on iOS.
  async uploadFile({ url, path, headers, timeoutMs }) {
    const response = await new File(toFileUri(path)).upload(url, {
      httpMethod: 'PUT',
      headers,
      sessionType: 'foreground',
      signal: AbortSignal.timeout(timeoutMs),
    });
    return response.status;
  },

  downloadFile: ({ url, path, headers, timeoutMs }) =>
    new Promise((resolve, reject) => {
      const download = downloadFile({
        fromUrl: url,
        toFile: path,
        headers,
        cacheable: false,
        connectionTimeout: timeoutMs,
        readTimeout: timeoutMs,
      });
      // On iOS, `download.promise` never settles after an interruption that could be resumed.
      const timerId = setTimeout(() => {
        stopDownload(download.jobId);
        reject(new Error(`The download exceeded timeoutMs ${timeoutMs}`));
      }, timeoutMs);
      download.promise
        .then(result => resolve(result.statusCode), reject)
        .finally(() => clearTimeout(timerId));
    }),
};
