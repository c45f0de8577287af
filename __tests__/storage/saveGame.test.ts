import { readFileSync } from 'node:fs';

import { isMarkedAttended } from '@/domain/attendance';
import { getGamePhotos } from '@/domain/photos';
import { deleteGame } from '@/storage/deleteGame';
import { saveGame } from '@/storage/saveGame';

import { createNodeServices } from '../../dev/fakes/createNodeServices';
import { createPickedImage } from '../../dev/fakes/FakePhotoPicker';
import {
  buildCollection,
  buildDraft,
  buildGame,
  buildParticipant,
  buildPhoto,
  GULLS,
} from '../support/recordFactories';
import { buildEditDraft, seedStorage } from '../support/testStorage';

const game = buildGame({ notes: 'Rain' });
const photo = buildPhoto(game.id);
const roadTrips = buildCollection({ id: 'road-trips', name: 'Road trips' });
let storage;

async function seedRecords(records) {
  storage = await seedStorage(createNodeServices(), records);
}

const getJournal = () => storage.repository.getJournal();

describe('a new game', () => {
  it('creates the default collection at the first save only', async () => {
    await seedRecords();

    await saveGame(storage, buildDraft());
    await saveGame(storage, buildDraft());

    expect([...getJournal().collections.values()]).toMatchObject([
      { name: 'My games', isDefault: true },
    ]);
  });

  it.each([
    ['0', '0', { homeScore: 0, awayScore: 0 }],
    ['3', '', { homeScore: 3, awayScore: null }],
  ])('stores the scores typed as %j and %j', async (homeScore, awayScore, expectedScores) => {
    await seedRecords();

    await saveGame(storage, buildDraft({ homeScore, awayScore }));

    expect(getJournal().activeGames).toMatchObject([expectedScores]);
  });

  it('stores one game and one photo when the draft is saved twice', async () => {
    await seedRecords();
    const draft = buildDraft({
      photos: [await storage.photoFiles.importImage(createPickedImage())],
    });

    await Promise.all([saveGame(storage, draft), saveGame(storage, draft)]);

    expect(getJournal().games.size).toBe(1);
    expect(getGamePhotos(getJournal(), draft.gameId)).toHaveLength(1);
  });

  it('keeps the order of its photos', async () => {
    await seedRecords();
    const photos = await Promise.all(
      Array.from({ length: 6 }, () => storage.photoFiles.importImage(createPickedImage())),
    );

    const gameId = await saveGame(storage, buildDraft({ photos }));

    expect(getGamePhotos(getJournal(), gameId)).toMatchObject(photos);
  });

  it('keeps a star that the team got while the editor was open', async () => {
    await seedRecords({ team: [{ ...GULLS, isFavorite: true }] });

    await saveGame(storage, buildDraft({ homeTeam: GULLS }));

    expect(getJournal().teams.get(GULLS.id).isFavorite).toBe(true);
  });
});

describe('an edited game', () => {
  beforeEach(() => seedRecords({ collection: [roadTrips], game: [game], photo: [photo] }));

  it('keeps notes that sync changed while the editor was open', async () => {
    const draft = buildEditDraft(storage, game.id, { homeScore: '2', awayScore: '1' });
    await storage.repository.runTransaction(transaction =>
      transaction.updateRecord('game', game, { notes: 'Sun' }),
    );

    await saveGame(storage, draft);

    expect(getJournal().games.get(game.id)).toMatchObject({ homeScore: 2, notes: 'Sun' });
  });

  it('keeps a photo that sync added while the editor was open', async () => {
    const draft = buildEditDraft(storage, game.id, { photos: [] });
    const addedPhoto = buildPhoto(game.id);
    await storage.repository.runTransaction(transaction =>
      transaction.putRecord('photo', addedPhoto),
    );

    await saveGame(storage, draft);

    expect(getGamePhotos(getJournal(), game.id)).toEqual([addedPhoto]);
  });

  it('is saved as a copy if the original was deleted while the editor was open', async () => {
    const draft = buildEditDraft(storage, game.id, { notes: 'Sun' });
    await storage.repository.runTransaction(transaction => deleteGame(transaction, game));

    const savedId = await saveGame(storage, draft);

    expect(getJournal().activeGames).toMatchObject([{ id: savedId, notes: 'Sun' }]);
    expect(getGamePhotos(getJournal(), savedId)).toMatchObject([{ deletedAt: null }]);
  });

  it('keeps its id when it changes collection before it has synced', async () => {
    await saveGame(storage, buildEditDraft(storage, game.id, { collectionId: roadTrips.id }));

    expect([...getJournal().games.values()]).toMatchObject([
      { id: game.id, collectionId: roadTrips.id },
    ]);
  });
});

describe('a synced game that changes collection', () => {
  const friendGame = { ...game, createdBy: 'friend' };
  const moveToRoadTrips = changes =>
    saveGame(storage, buildEditDraft(storage, game.id, { collectionId: roadTrips.id, ...changes }));

  beforeEach(() =>
    seedRecords({
      profile: { accountUserId: 'fan' },
      collection: [roadTrips],
      game: [friendGame],
      photo: [{ ...photo, uploadState: 'uploaded' }],
    }),
  );

  it('is copied with its image bytes', async () => {
    const copyId = await moveToRoadTrips();

    const [photoCopy] = getGamePhotos(getJournal(), copyId);
    expect(photoCopy.id).not.toBe(photo.id);
    expect(readFileSync(storage.photoFiles.getPath(photoCopy, 'full'))).toEqual(
      readFileSync(storage.photoFiles.getPath(photo, 'full')),
    );
  });

  it('leaves a deleted original that has none of the new notes', async () => {
    await moveToRoadTrips({ notes: 'Private thoughts' });

    expect(getJournal().games.get(game.id)).toMatchObject({
      notes: 'Rain',
      deletedAt: expect.any(String),
    });
  });

  it('does not start to count as attended', async () => {
    const copyId = await moveToRoadTrips();

    expect(isMarkedAttended(getJournal(), getJournal().games.get(copyId))).toBe(false);
  });

  it('is refused if a photo arrives during the download', async () => {
    const move = moveToRoadTrips();
    await storage.repository.runTransaction(transaction =>
      transaction.putRecord('photo', buildPhoto(game.id, { uploadState: 'uploaded' })),
    );

    await expect(move).rejects.toThrow('New photos');
    expect(getJournal().activeGames).toEqual([friendGame]);
  });

  it('is refused while an image cannot be downloaded', async () => {
    await storage.photoFiles.removeFiles([photo]);

    await expect(moveToRoadTrips()).rejects.toThrow('Sign in to download them');

    expect(getJournal().activeGames).toEqual([friendGame]);
  });
});

it('saves to the default collection when the user has become a viewer of the chosen one', async () => {
  await seedRecords({
    profile: { accountUserId: 'fan' },
    collection: [buildCollection({ id: 'family', ownerUserId: 'friend' })],
    participant: [buildParticipant('family', 'fan', 'viewer')],
  });

  const gameId = await saveGame(storage, buildDraft({ collectionId: 'family' }));

  const { collections, games } = getJournal();
  expect(collections.get(games.get(gameId).collectionId)).toMatchObject({
    isDefault: true,
    ownerUserId: 'fan',
  });
});
