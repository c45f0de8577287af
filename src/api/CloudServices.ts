import type { IdentityProvider } from '@/platform/IdentityProvider';

import type { AuthSession } from './createAuthSession';
import type { DeviceRegistry } from './createDeviceRegistry';
import type { FunctionCaller } from './createFunctionCaller';
import type { MediaStore } from './MediaStore';
import type { PushService } from './PushService';
import type { RemoteRecords } from './RemoteRecords';

export interface CloudConnection {
  auth: AuthSession;
  records: RemoteRecords;
  devices: DeviceRegistry;
  push: PushService;
  callFunction: FunctionCaller;
  createMediaStore: (collectionId: string) => MediaStore;
}

/** The hosted services that an entry point hands to the app. */
export interface CloudServices {
  identityProviders: readonly IdentityProvider[];
  /** The base URL of the Cloud Functions, to which invitation links point. */
  functionsUrl: string;
  /** Starts Firebase at the first call. Nothing calls it until the user signs in. */
  getConnection: () => CloudConnection;
}
