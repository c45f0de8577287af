import * as NativeFs from '@dr.pogodin/react-native-fs';
import { File } from 'expo-file-system';
import { getFreeDiskStorageAsync } from 'expo-file-system/legacy';

import type { FileSystem } from '../FileSystem';
import { toFileUri } from './fileUris';

async function removePath(path: string): Promise<void> {
  if (await NativeFs.exists(path)) {
    await NativeFs.unlink(path);
  }
}

/** iOS refuses to copy or move onto an existing file. A missing `sourcePath` keeps the target. */
async function clearTarget(sourcePath: string, targetPath: string): Promise<void> {
  if ((await NativeFs.exists(targetPath)) && (await NativeFs.exists(sourcePath))) {
    await NativeFs.unlink(targetPath);
  }
}

export const phoneFileSystem: FileSystem = {
  documentsDirectory: NativeFs.DocumentDirectoryPath,
  cacheDirectory: NativeFs.CachesDirectoryPath,
  getFileUri: toFileUri,
  hasPath: path => NativeFs.exists(path),
  createDirectory: path => NativeFs.mkdir(path),
  listDirectory: async path => ((await NativeFs.exists(path)) ? NativeFs.readdir(path) : []),
  async copyFile(sourcePath, targetPath) {
    await clearTarget(sourcePath, targetPath);
    await NativeFs.copyFile(sourcePath, targetPath);
  },
  async moveFile(sourcePath, targetPath) {
    await clearTarget(sourcePath, targetPath);
    await NativeFs.moveFile(sourcePath, targetPath);
  },
  removePath,
  getFileSize: async path => (await NativeFs.stat(path)).size,
  // `getFSInfo` and `Paths.availableDiskSpace` count blocks that Android reserves for the system,
  // and omit the space that iOS frees on demand.
  getFreeSpace: () => getFreeDiskStorageAsync(),
  readPrefix: (path, byteCount) => NativeFs.read(path, byteCount, 0, 'ascii'),
  // react-native-fs passes contents through base64 in JavaScript; expo-file-system does not.
  readBytes: async path => new File(toFileUri(path)).bytes(),
  readText: async path => new File(toFileUri(path)).text(),
  writeText: async (path, text) => new File(toFileUri(path)).write(text),
};
