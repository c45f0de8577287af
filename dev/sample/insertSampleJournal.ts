import { createGameRecord } from '@/domain/applyGameDraft';
import { createCollectionRecord } from '@/domain/collections';
import { createTimestamps } from '@/domain/fieldGroups';
import type { DraftPhoto } from '@/domain/gameForm';
import { createRandomId } from '@/domain/ids';
import { getRecord } from '@/domain/journal';
import { MAX_CATALOG_NAME_LENGTH, MAX_COLLECTION_NAME_LENGTH } from '@/domain/limits';
import type { Game, Photo } from '@/domain/records';
import { ensureDefaultCollection } from '@/storage/ensureDefaultCollection';
import type { JournalTransaction } from '@/storage/JournalTransaction';

import type { SampleGame } from './createSampleGames';
import { insertSampleCatalog } from './insertSampleCatalog';
import { LOWLANDS_BASEBALL } from './sampleLeagues';

const BIRTHDAY = '1991-04-12';
const NAME_PADDING =
  ' of the Greater Metropolitan Waterfront and Railway Workers Memorial Association';

function createPhotoRecord(photo: DraftPhoto, game: Game, photoIndex: number): Photo {
  const time = Date.parse(game.createdAt) + photoIndex;
  return {
    ...photo,
    ...createTimestamps('photo', time),
    gameId: game.id,
    isFavorite: photoIndex === 0 && game.seatLabel !== '',
    createdBy: null,
    createdAt: new Date(time).toISOString(),
    uploadBatchId: null,
    uploadState: 'none',
    deletedAt: null,
    deletedOnDeviceId: null,
    isDeletedWithGame: false,
  };
}

export function insertSampleJournal(
  transaction: JournalTransaction,
  games: (SampleGame & { photos: DraftPhoto[] })[],
  hasLongNames: boolean,
): void {
  function formatName(name: string, maxLength = MAX_CATALOG_NAME_LENGTH): string {
    return hasLongNames ? name.padEnd(maxLength, NAME_PADDING).trim() : name;
  }

  const idsByName = insertSampleCatalog(transaction, formatName);
  const defaultCollection = ensureDefaultCollection(transaction);
  const baseballCollection = createCollectionRecord(
    {
      name: formatName('Ballpark summers', MAX_COLLECTION_NAME_LENGTH),
      ownerUserId: null,
      isDefault: false,
    },
    transaction.time + 1,
  );
  transaction.insertRecord('collection', baseballCollection);
  transaction.updateProfile({ birthday: transaction.profile.birthday ?? BIRTHDAY });

  games.forEach((sampleGame, gameIndex) => {
    const { league, date, scores, shootoutScores, seatLabel, notes = '', photos } = sampleGame;
    const [homeTeam, awayTeam] = sampleGame.teams;
    const fields = {
      id: createRandomId(),
      collectionId: (league === LOWLANDS_BASEBALL ? baseballCollection : defaultCollection).id,
      createdBy: null,
      date,
      homeTeamId: getRecord(idsByName, homeTeam.name),
      awayTeamId: getRecord(idsByName, awayTeam.name),
      homeScore: scores?.[0] ?? null,
      awayScore: scores?.[1] ?? null,
      homeShootoutScore: shootoutScores?.[0] ?? null,
      awayShootoutScore: shootoutScores?.[1] ?? null,
      leagueId: getRecord(idsByName, league.name),
      venueId: getRecord(idsByName, homeTeam.venue.name),
      seatLabel: seatLabel ? formatName(seatLabel) : '',
      notes,
    };
    const game = createGameRecord(fields, transaction.time + gameIndex);
    transaction.insertRecord('game', game);
    photos.forEach((photo, photoIndex) =>
      transaction.insertRecord('photo', createPhotoRecord(photo, game, photoIndex)),
    );
  });
}
