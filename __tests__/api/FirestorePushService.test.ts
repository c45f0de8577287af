import { Timestamp } from 'firebase-admin/firestore';

import { FirestorePushService } from '@/api/FirestorePushService';
import { CURSOR_OVERLAP_MS } from '@/api/subscribeToChanges';
import { DOCUMENT_FORMAT_VERSION } from '@/domain/cloud/documents';
import { getUserSubpath } from '@/domain/cloud/paths';

import { adminFirestore } from '../support/emulators/adminFirestore';
import { recoverMissedMessages } from '../support/emulators/recoverMissedWrites';
import { startDevice, waitUntil } from '../support/emulators/TestDevice';

const CONTENT = { collectionId: 'family', gameId: 'derby', title: 'Family', body: 'New photos' };
let device, token, messages, unsubscribe;

function createService() {
  return new FirestorePushService(device.services, device.services.cloud.client);
}

function startService() {
  const service = createService();
  recoverMissedMessages(service, device.services.cloud.client);
  unsubscribe = service.onMessage(message => messages.push(message));
}

function sendMessage(id, { time = Date.now(), ...overrides } = {}) {
  return adminFirestore.doc(`${getUserSubpath(device.userId, 'pushMessage')}/${id}`).set({
    ...CONTENT,
    id,
    formatVersion: DOCUMENT_FORMAT_VERSION,
    pushTokens: [token],
    syncedAt: Timestamp.fromMillis(time),
    expireAt: Timestamp.fromMillis(time),
    ...overrides,
  });
}

/** Resolves to the ids of all delivered messages, once `lastId` is among them. */
async function waitForMessage(lastId) {
  await waitUntil(() => expect(messages.map(({ id }) => id)).toContain(lastId));
  return messages.map(({ id }) => id);
}

beforeEach(async () => {
  device = await startDevice();
  token = await createService().getToken();
  messages = [];
  startService();
});

afterEach(() => unsubscribe());

it('keeps its token when the device id changes', async () => {
  device.services.device.uniqueId = 'after-update';
  expect(await createService().getToken()).toBe(token);
});

it('delivers only the valid messages that are addressed to its token', async () => {
  await sendMessage('other-device', { pushTokens: ['other-token'] });
  await sendMessage('invalid', { title: 7 });
  await sendMessage('valid');
  await waitForMessage('valid');
  expect(messages).toEqual([{ id: 'valid', ...CONTENT }]);
});

it('delivers after a relaunch only what arrived in the meantime', async () => {
  await sendMessage('old', { time: Date.now() - 2 * CURSOR_OVERLAP_MS });
  await sendMessage('recent');
  await waitForMessage('recent');
  unsubscribe();
  await sendMessage('while-closed');
  startService();
  expect(await waitForMessage('while-closed')).toEqual(['old', 'recent', 'while-closed']);
});

it('delivers a message that became visible after a later one', async () => {
  await sendMessage('later');
  await waitForMessage('later');
  unsubscribe();
  await sendMessage('earlier', { time: Date.now() - CURSOR_OVERLAP_MS / 2 });
  startService();
  expect(await waitForMessage('earlier')).toEqual(['later', 'earlier']);
});

it('delivers a message once although the server writes it twice', async () => {
  await sendMessage('repeated');
  await waitForMessage('repeated');
  await sendMessage('repeated');
  await sendMessage('subsequent');
  expect(await waitForMessage('subsequent')).toEqual(['repeated', 'subsequent']);
});
