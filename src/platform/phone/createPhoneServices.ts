import { Platform } from 'react-native';

import type { PlatformServices } from '../PlatformServices';
import { AndroidDatePicker } from './AndroidDatePicker';
import { createPhoneConnectivity } from './createPhoneConnectivity';
import { createPhoneKeyValueStorage } from './createPhoneKeyValueStorage';
import { createPhoneNotifications } from './createPhoneNotifications';
import { IosDatePicker } from './IosDatePicker';
import { phoneArchiver } from './phoneArchiver';
import { phoneDeepLinks } from './phoneDeepLinks';
import { phoneDevice } from './phoneDevice';
import { phoneDialogs } from './phoneDialogs';
import { phoneDocumentPicker } from './phoneDocumentPicker';
import { phoneFileSystem } from './phoneFileSystem';
import { phoneFileTransfer } from './phoneFileTransfer';
import { PhoneHtmlView } from './PhoneHtmlView';
import { phoneImageEncoder } from './phoneImageEncoder';
import { phonePhotoPicker } from './phonePhotoPicker';
import { phoneShareSheet } from './phoneShareSheet';
import { phoneViewCapture } from './phoneViewCapture';
import { removeTemporaryCopies } from './removeTemporaryCopies';
import { systemClock } from './systemClock';

export function createPhoneServices(): PlatformServices {
  removeTemporaryCopies().catch(console.warn);
  return {
    archiver: phoneArchiver,
    clock: systemClock,
    connectivity: createPhoneConnectivity(),
    deepLinks: phoneDeepLinks,
    device: phoneDevice,
    dialogs: phoneDialogs,
    documentPicker: phoneDocumentPicker,
    fileSystem: phoneFileSystem,
    fileTransfer: phoneFileTransfer,
    imageEncoder: phoneImageEncoder,
    keyValueStorage: createPhoneKeyValueStorage(),
    localNotifications: createPhoneNotifications(),
    photoPicker: phonePhotoPicker,
    shareSheet: phoneShareSheet,
    viewCapture: phoneViewCapture,
    DatePicker: Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker,
    HtmlView: PhoneHtmlView,
  };
}
