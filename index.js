// These two imports install the globals that the app's libraries read while they load.
import { registerRootComponent } from 'expo';
import 'react-native-get-random-values';

import App from './App';
import { createCloudServices } from './src/api/createCloudServices';
import { createPhoneIdentityProvider } from './src/platform/phone/createPhoneIdentityProvider';
import { createPhoneServices } from './src/platform/phone/createPhoneServices';
import { readReleaseConfiguration } from './src/platform/phone/readReleaseConfiguration';
import { createJournalStorage } from './src/storage/JournalStorage';

const platform = createPhoneServices();
const configuration = readReleaseConfiguration();
const cloud =
  configuration &&
  createCloudServices(
    platform,
    configuration.firebaseOptions,
    createPhoneIdentityProvider(configuration.googleWebClientId),
  );
const services = { ...platform, cloud, journalStorage: createJournalStorage(platform) };

registerRootComponent(() => <App services={services} />);
