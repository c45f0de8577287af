import { captureRef } from 'react-native-view-shot';

import type { ViewCapture } from '../ViewCapture';
import { toFilePath } from './fileUris';

export const phoneViewCapture: ViewCapture = {
  // iOS resolves to a path, and Android to a file URI.
  captureView: async view =>
    toFilePath(await captureRef(view, { format: 'png', result: 'tmpfile' })),
};
