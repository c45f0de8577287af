import { registerRootComponent } from 'expo';
import { browserLocalPersistence } from 'firebase/auth';

import type { Services } from '@/stores/Services';

import { createDevCloudServices } from '../createDevCloudServices';
import { DevApp } from '../DevApp';
import { FakeDialogHost } from '../fakes/FakeDialogHost';
import { FakeDialogs } from '../fakes/FakeDialogs';
import { loadSampleJournal } from '../sample/loadSampleJournal';
import { createBrowserServices } from './createBrowserServices';

const dialogs = new FakeDialogs();

async function createServices(): Promise<Services> {
  const { hostname, origin, searchParams } = new URL(window.location.href);
  const deviceName = searchParams.get('device') ?? 'default';
  const launchUrl = searchParams.get('link');
  const platform = await createBrowserServices({ deviceName, launchUrl, dialogs });
  const sampleName = searchParams.get('sample') ?? process.env.EXPO_PUBLIC_SAMPLE;
  if (sampleName) {
    await loadSampleJournal(platform, sampleName, origin);
  }
  const cloud = createDevCloudServices(platform, {
    host: hostname,
    persistence: browserLocalPersistence,
    appName: deviceName,
  });
  return { ...platform, cloud };
}

const services = createServices();

registerRootComponent(() => (
  <>
    <DevApp services={services} />
    <FakeDialogHost dialogs={dialogs} />
  </>
));
