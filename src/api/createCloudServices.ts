import type { FirebaseOptions } from 'firebase/app';

import type { IdentityProvider } from '@/platform/IdentityProvider';
import type { PlatformServices } from '@/platform/PlatformServices';

import type { CloudConnection, CloudServices } from './CloudServices';

type ProjectModule = typeof import('./connectToProject');

/** Returns the release app's services. Firebase is not even loaded until the user signs in. */
export function createCloudServices(
  platform: PlatformServices,
  firebaseOptions: FirebaseOptions,
  identityProvider: IdentityProvider,
): CloudServices {
  const functionsUrl = `https://us-central1-${firebaseOptions.projectId}.cloudfunctions.net`;
  let connection: CloudConnection | undefined;
  return {
    identityProviders: [identityProvider],
    functionsUrl,
    getConnection() {
      const { connectToProject } = require('./connectToProject') as ProjectModule;
      connection ??= connectToProject(platform, firebaseOptions, functionsUrl);
      return connection;
    },
  };
}
