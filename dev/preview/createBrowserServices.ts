import type { Dialogs } from '@/platform/Dialogs';
import { systemClock } from '@/platform/phone/systemClock';
import type { PlatformServices } from '@/platform/PlatformServices';

import { FakeDeepLinks } from '../fakes/FakeDeepLinks';
import { BrowserArchiver } from './BrowserArchiver';
import { BrowserConnectivity } from './BrowserConnectivity';
import { BrowserDatePicker } from './BrowserDatePicker';
import { BrowserDevice } from './BrowserDevice';
import { BrowserDocumentPicker } from './BrowserDocumentPicker';
import { BrowserFileSystem } from './BrowserFileSystem';
import { BrowserFileTransfer } from './BrowserFileTransfer';
import { BrowserHtmlView } from './BrowserHtmlView';
import { BrowserImageEncoder } from './BrowserImageEncoder';
import { BrowserKeyValueStorage } from './BrowserKeyValueStorage';
import { BrowserLocalNotifications } from './BrowserLocalNotifications';
import { BrowserPhotoPicker } from './BrowserPhotoPicker';
import { BrowserShareSheet } from './BrowserShareSheet';
import { BrowserViewCapture } from './BrowserViewCapture';

interface BrowserServicesOptions {
  /** Each name has its own records, files and device id. */
  deviceName: string;
  launchUrl: string | null;
  dialogs: Dialogs;
}

export async function createBrowserServices({
  deviceName,
  launchUrl,
  dialogs,
}: BrowserServicesOptions): Promise<PlatformServices> {
  const fileSystem = await BrowserFileSystem.open(deviceName);
  const documentPicker = new BrowserDocumentPicker(fileSystem);
  return {
    archiver: new BrowserArchiver(fileSystem),
    clock: systemClock,
    connectivity: new BrowserConnectivity(),
    deepLinks: new FakeDeepLinks(launchUrl),
    device: new BrowserDevice(deviceName),
    dialogs,
    documentPicker,
    fileSystem,
    fileTransfer: new BrowserFileTransfer(fileSystem),
    imageEncoder: new BrowserImageEncoder(fileSystem),
    keyValueStorage: new BrowserKeyValueStorage(deviceName),
    localNotifications: new BrowserLocalNotifications(dialogs),
    photoPicker: new BrowserPhotoPicker(),
    shareSheet: new BrowserShareSheet(documentPicker, dialogs),
    viewCapture: new BrowserViewCapture(fileSystem),
    DatePicker: BrowserDatePicker,
    HtmlView: BrowserHtmlView,
  };
}
