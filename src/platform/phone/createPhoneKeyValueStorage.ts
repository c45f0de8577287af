import { LibraryDirectoryPath, mkdir } from '@dr.pogodin/react-native-fs';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { getBundleId } from 'react-native-device-info';

import type { KeyValueStorage } from '../KeyValueStorage';

const DATABASE_NAME = 'journal';

export function createPhoneKeyValueStorage(): KeyValueStorage {
  const storage = createAsyncStorage(DATABASE_NAME);
  if (Platform.OS === 'ios') {
    includeInDeviceBackup(storage).catch(error =>
      console.error('Failed to clear NSURLIsExcludedFromBackupKey on the database', error),
    );
  }
  return storage;
}

/**
 * AsyncStorage excludes its directory from the iOS backup each time it opens the database, and has
 * no setting for it. A restored phone would then hold the photo files without their records.
 */
async function includeInDeviceBackup(storage: KeyValueStorage): Promise<void> {
  // Any read opens the database.
  await storage.getMany([DATABASE_NAME]);
  const supportDirectory = `${LibraryDirectoryPath}/Application Support/${getBundleId()}`;
  await mkdir(`${supportDirectory}/async-storage/databases/${DATABASE_NAME}`, {
    NSURLIsExcludedFromBackupKey: false,
  });
}
