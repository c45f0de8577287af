// SCAFFOLD
import type { PlatformServices } from '@/platform/PlatformServices';
import type { FirebaseClient } from './FirebaseClient';
import type { PushService } from './PushService';
export class FirestorePushService implements PushService {
  constructor(_platform: PlatformServices, _client: FirebaseClient) {}
  requestPermission = async (): Promise<boolean> => false;
  getToken = async (): Promise<string> => '';
  onMessage: PushService['onMessage'] = () => () => {};
}
