import { TemporaryDirectoryPath } from '@dr.pogodin/react-native-fs';

import { phoneFileSystem } from './phoneFileSystem';

/** A picked image, a picked document's directory or a captured view, each named by a UUID. */
const COPY_NAME_PATTERN = /^(rn_image_picker_lib_temp_|bleacherbook-)?[\da-f-]{36}(\.\w+)?$/i;

/**
 * Removes the files that the pickers and the view capture wrote before this launch. The image picker
 * never removes its full-size copies, which keep their GPS metadata.
 */
export async function removeTemporaryCopies(): Promise<void> {
  // Android has one directory for both. On iOS, `TemporaryDirectoryPath` ends with a slash.
  const directories = new Set([
    phoneFileSystem.cacheDirectory,
    TemporaryDirectoryPath.replace(/\/$/, ''),
  ]);
  // Listing comes first, so a file that is picked during the removal stays.
  const paths: string[] = [];
  for (const directory of directories) {
    const entryNames = await phoneFileSystem.listDirectory(directory);
    const copyNames = entryNames.filter(name => COPY_NAME_PATTERN.test(name));
    paths.push(...copyNames.map(name => `${directory}/${name}`));
  }
  for (const path of paths) {
    await phoneFileSystem.removePath(path);
  }
}
