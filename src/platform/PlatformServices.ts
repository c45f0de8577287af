import type { ComponentType } from 'react';

import type { Archiver } from './Archiver';
import type { Clock } from './Clock';
import type { Connectivity } from './Connectivity';
import type { DatePickerProps } from './DatePicker';
import type { DeepLinks } from './DeepLinks';
import type { Device } from './Device';
import type { Dialogs } from './Dialogs';
import type { DocumentPicker } from './DocumentPicker';
import type { FileSystem } from './FileSystem';
import type { FileTransfer } from './FileTransfer';
import type { HtmlViewProps } from './HtmlView';
import type { ImageEncoder } from './ImageEncoder';
import type { KeyValueStorage } from './KeyValueStorage';
import type { LocalNotifications } from './LocalNotifications';
import type { PhotoPicker } from './PhotoPicker';
import type { ShareSheet } from './ShareSheet';
import type { ViewCapture } from './ViewCapture';

/** The native capabilities that an entry point hands to the app. */
export interface PlatformServices {
  archiver: Archiver;
  clock: Clock;
  connectivity: Connectivity;
  deepLinks: DeepLinks;
  device: Device;
  dialogs: Dialogs;
  documentPicker: DocumentPicker;
  fileSystem: FileSystem;
  fileTransfer: FileTransfer;
  imageEncoder: ImageEncoder;
  keyValueStorage: KeyValueStorage;
  localNotifications: LocalNotifications;
  photoPicker: PhotoPicker;
  shareSheet: ShareSheet;
  viewCapture: ViewCapture;
  DatePicker: ComponentType<DatePickerProps>;
  HtmlView: ComponentType<HtmlViewProps>;
}
