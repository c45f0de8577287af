import { registerRootComponent } from 'expo';
import 'react-native-get-random-values';
import { NativeModules } from 'react-native';

import { createPhonePersistence } from '@/api/connectToProject';
import { createPhoneServices } from '@/platform/phone/createPhoneServices';
import { createJournalStorage } from '@/storage/JournalStorage';
import type { Services } from '@/stores/Services';

import { createDevCloudServices } from '../createDevCloudServices';
import { DevApp } from '../DevApp';
import { loadSampleJournal } from '../sample/loadSampleJournal';

async function createServices(): Promise<Services> {
  const metroUrl = new URL(NativeModules.SourceCode.getConstants().scriptURL);
  const platform = createPhoneServices();
  const sampleName = process.env.EXPO_PUBLIC_SAMPLE;
  if (sampleName) {
    await loadSampleJournal(platform, sampleName, metroUrl.origin);
  }
  const cloud = createDevCloudServices(platform, {
    host: metroUrl.hostname,
    persistence: createPhonePersistence(platform.keyValueStorage),
  });
  return { ...platform, cloud, journalStorage: createJournalStorage(platform) };
}

const services = createServices();

registerRootComponent(() => <DevApp services={services} />);
