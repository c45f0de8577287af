import { readFileSync } from 'node:fs';
import { setTimeout as waitForTimeout } from 'node:timers/promises';

import { listCollections } from '@/domain/collections';
import { createRandomId } from '@/domain/ids';
import { getGamePhotos } from '@/domain/photos';
import { createJournalStorage } from '@/storage/JournalStorage';
import { createStores } from '@/stores/createStores';

import { createNodeServices } from '../../../dev/fakes/createNodeServices';
import { FakeClock } from '../../../dev/fakes/FakeClock';
import { createPickedImage } from '../../../dev/fakes/FakePhotoPicker';
import { buildDraft } from '../recordFactories';
import { buildEditDraft } from '../testStorage';
import { closeTestClouds, createTestCloud } from './createTestCloud';

const POLL_INTERVAL_MS = 10;
/** Runs the clock faster than real time, so that a backoff does not hold up a test. */
const CLOCK_STEP_MS = 40;
const WAIT_TIMEOUT_MS = 60_000;
const devices = [];

export async function closeTestDevices() {
  for (const device of devices.splice(0)) {
    device.quit();
  }
  await closeTestClouds();
}

afterEach(closeTestDevices);

/** Repeats `assertion` until it passes. `onPoll` runs between attempts. */
export async function waitUntil(assertion, onPoll = async () => {}) {
  const deadline = Date.now() + WAIT_TIMEOUT_MS;
  for (;;) {
    try {
      return await assertion();
    } catch (error) {
      if (Date.now() > deadline) {
        throw error;
      }
    }
    await waitForTimeout(POLL_INTERVAL_MS);
    await onPoll();
  }
}

/** A phone without screens: the app's stores and sync on Node stand-ins and the emulators. */
export class TestDevice {
  constructor(accountName = createRandomId(), cloudOptions = {}) {
    this.accountName = accountName;
    // The server dates the deletion of a collection, so the clock starts at the real time.
    this.services = { ...createNodeServices(), clock: new FakeClock(Date.now()) };
    this.services.cloud = createTestCloud(this.services, accountName, cloudOptions);
    this.connection = this.services.cloud.getConnection();
    devices.push(this);
  }

  get journal() {
    return this.storage.repository.getJournal();
  }

  get userId() {
    return this.journal.profile.accountUserId;
  }

  get account() {
    return this.stores.cloud.accountStore.getState();
  }

  get syncState() {
    return this.stores.cloud.syncStore.getState();
  }

  get actions() {
    return { ...this.stores.journalActions, ...this.stores.collectionActions };
  }

  /** Ends the app if it is running, and starts it on the same storage. */
  async launch() {
    this.quit();
    // A real process could not finish a write after its successor has read the storage.
    await this.storage?.repository.runTransaction(() => {});
    this.storage = createJournalStorage(this.services);
    this.stores = createStores(this.services, this.storage);
    await this.stores.journalStore.getState().loadJournal();
    this.stopBackgroundTasks = this.stores.startBackgroundTasks();
    return this;
  }

  quit() {
    this.stopBackgroundTasks?.();
    this.stopBackgroundTasks = null;
  }

  signIn() {
    return this.account.signIn(this.services.cloud.identityProviders[0]);
  }

  setOnline(isOnline) {
    this.services.connectivity.setOnline(isOnline);
  }

  /** Avoids `expect`, which would format a diff at every poll. */
  assertSynced() {
    const { isCurrent, pendingCount } = this.syncState;
    if (!isCurrent || pendingCount > 0) {
      throw new Error(
        `The device is not synced: isCurrent ${isCurrent}, pendingCount ${pendingCount}`,
      );
    }
  }

  /** Waits for the downloads to catch up and the queue to drain. The clock runs meanwhile. */
  waitUntilSynced() {
    return waitUntil(
      () => this.assertSynced(),
      () => this.services.clock.advanceTime(CLOCK_STEP_MS),
    );
  }

  /** Resolves once the device has everything that the server had at the call, and has sent its own. */
  reconnect() {
    this.setOnline(false);
    this.setOnline(true);
    return this.waitUntilSynced();
  }

  /** Makes the listeners whose path matches `pathPattern` deliver no documents, as if they lagged. */
  dropRemoteChanges(pathPattern) {
    const { records } = this.connection;
    const { subscribeToChanges } = records;
    records.subscribeToChanges = (query, { onValue, onError }) =>
      subscribeToChanges(query, {
        onValue: changes =>
          onValue(pathPattern.test(query.path) ? { ...changes, documents: [] } : changes),
        onError,
      });
    return this.reconnect();
  }

  async importPhotos(photoCount) {
    const images = Array.from({ length: photoCount }, () => createPickedImage());
    return Promise.all(images.map(image => this.storage.photoFiles.importImage(image)));
  }

  /** `values` are the Game Editor's. Resolves to the game's id. */
  async logGame({ photoCount = 0, ...values } = {}) {
    const photos = await this.importPhotos(photoCount);
    return this.actions.saveGame(buildDraft({ ...values, photos }));
  }

  editGame(gameId, changes) {
    return this.actions.saveGame(buildEditDraft(this.storage, gameId, changes));
  }

  /** Resolves to the content of the new photo's image. */
  async addPhoto(gameId) {
    const draft = buildEditDraft(this.storage, gameId);
    const [photo] = await this.importPhotos(1);
    const image = await this.readImage(photo);
    draft.values.photos = [...draft.values.photos, photo];
    await this.actions.saveGame(draft);
    return image;
  }

  /** Resolves to the content of the full image, downloading it if necessary, or to null. */
  async readImage(photo) {
    const { photoFiles, photoLoader } = this.storage;
    const hasImage = await photoLoader.loadFile(photo, 'full');
    return hasImage ? readFileSync(photoFiles.getPath(photo, 'full'), 'base64') : null;
  }

  readImages(gameId) {
    return Promise.all(getGamePhotos(this.journal, gameId).map(photo => this.readImage(photo)));
  }

  getGame(gameId) {
    return this.journal.games.get(gameId);
  }

  listCollectionNames() {
    return listCollections(this.journal)
      .map(collection => collection.name)
      .sort();
  }

  /** Returns text such as "My games: Derby" with the collection and notes of each undeleted game. */
  listGames() {
    const { activeGames, collections } = this.journal;
    return activeGames
      .map(game => `${collections.get(game.collectionId).name}: ${game.notes}`)
      .sort();
  }

  /** Resolves to the path of the backup file. */
  async exportBackup({ includesPhotos = true } = {}) {
    await this.stores.backupActions.exportBackup({ includesPhotos, destination: 'save' });
    return this.services.documentPicker.savedDocuments.at(-1).path;
  }

  async restoreBackup(path, mode) {
    const { pickBackup, restoreBackup } = this.stores.backupActions;
    this.services.documentPicker.enqueueFile(path);
    await restoreBackup(await pickBackup(), mode);
  }

  /** Invites the user of `otherDevice`, who accepts. */
  async inviteUser(collectionId, otherDevice, role) {
    const request = { collectionId, role, displayLabel: 'Olive' };
    const { token } = await this.connection.callFunction('createInvitation', request);
    await otherDevice.connection.callFunction('acceptInvitation', { token, displayLabel: 'Sam' });
  }

  async shareCollection(collectionId, otherDevice, role) {
    await this.waitUntilSynced();
    await this.inviteUser(collectionId, otherDevice, role);
    await Promise.all([this.reconnect(), otherDevice.reconnect()]);
  }
}

/** Resolves to a running device that is signed in and synced. */
export async function startDevice(accountName = undefined, cloudOptions = undefined) {
  const device = await new TestDevice(accountName, cloudOptions).launch();
  await device.signIn();
  expect(device.account).toMatchObject({ status: 'signedIn', errorMessage: null });
  await device.waitUntilSynced();
  return device;
}

/** Resolves to two devices of one new account. */
export async function startDevicePair(cloudOptions = undefined) {
  const device = await startDevice(undefined, cloudOptions);
  return [device, await startDevice(device.accountName, cloudOptions)];
}

/** Resolves to the devices of two users, the second of whom has `role` in the collection "Family". */
export async function startSharedCollection(role, cloudOptions = undefined) {
  const owner = await startDevice(undefined, cloudOptions);
  const participant = await startDevice(undefined, cloudOptions);
  const { id: collectionId } = await owner.actions.createCollection('Family');
  await owner.shareCollection(collectionId, participant, role);
  const reference = { collectionId, documentId: participant.userId };
  return {
    owner,
    participant,
    collectionId,
    setRole: newRole =>
      owner.connection.callFunction('setParticipantRole', { ...reference, role: newRole }),
    removeParticipant: () => owner.connection.callFunction('removeParticipant', reference),
  };
}
