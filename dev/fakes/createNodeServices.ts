import { FakeClock } from './FakeClock';
import { FakeConnectivity } from './FakeConnectivity';
import { FakeDeepLinks } from './FakeDeepLinks';
import { FakeDevice } from './FakeDevice';
import { FakeDialogs } from './FakeDialogs';
import { FakeDocumentPicker } from './FakeDocumentPicker';
import { FakeFileSystem } from './FakeFileSystem';
import { FakeImageEncoder } from './FakeImageEncoder';
import { FakeKeyValueStorage } from './FakeKeyValueStorage';
import { FakeLocalNotifications } from './FakeLocalNotifications';
import { FakePhotoPicker } from './FakePhotoPicker';
import { FakeShareSheet } from './FakeShareSheet';
import { FakeViewCapture } from './FakeViewCapture';
import { NodeArchiver } from './NodeArchiver';
import { NodeFileTransfer } from './NodeFileTransfer';

export interface NodeServices {
  archiver: NodeArchiver;
  clock: FakeClock;
  connectivity: FakeConnectivity;
  deepLinks: FakeDeepLinks;
  device: FakeDevice;
  dialogs: FakeDialogs;
  documentPicker: FakeDocumentPicker;
  fileSystem: FakeFileSystem;
  fileTransfer: NodeFileTransfer;
  imageEncoder: FakeImageEncoder;
  keyValueStorage: FakeKeyValueStorage;
  localNotifications: FakeLocalNotifications;
  photoPicker: FakePhotoPicker;
  shareSheet: FakeShareSheet;
  viewCapture: FakeViewCapture;
  DatePicker: () => null;
  HtmlView: () => null;
  cloud: null;
}

/** Returns the services of one offline device. It loads no React Native, so its views are empty. */
export function createNodeServices(fileSystem = new FakeFileSystem()): NodeServices {
  return {
    archiver: new NodeArchiver(),
    clock: new FakeClock(),
    connectivity: new FakeConnectivity(),
    deepLinks: new FakeDeepLinks(),
    device: new FakeDevice(),
    dialogs: new FakeDialogs(),
    documentPicker: new FakeDocumentPicker(fileSystem),
    fileSystem,
    fileTransfer: new NodeFileTransfer(),
    imageEncoder: new FakeImageEncoder(fileSystem),
    keyValueStorage: new FakeKeyValueStorage(),
    localNotifications: new FakeLocalNotifications(),
    photoPicker: new FakePhotoPicker(),
    shareSheet: new FakeShareSheet(),
    viewCapture: new FakeViewCapture(fileSystem),
    DatePicker: () => null,
    HtmlView: () => null,
    cloud: null,
  };
}
