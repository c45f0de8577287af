import { captureRef } from 'react-native-view-shot';

import { createRandomId } from '@/domain/ids';

import type { ViewCapture } from '../ViewCapture';
import { toFilePath } from './fileUris';
import { phoneFileSystem } from './phoneFileSystem';

export const phoneViewCapture: ViewCapture = {
  async captureView(view) {
    // iOS resolves to a path, and Android to a file URI.
    const capturePath = toFilePath(await captureRef(view, { format: 'png', result: 'tmpfile' }));
    // Android can write to the external cache, which react-native-share's FileProvider does not serve.
    const path = `${phoneFileSystem.cacheDirectory}/bleacherbook-${createRandomId()}.png`;
    await phoneFileSystem.moveFile(capturePath, path);
    return path;
  },
};
