import { createDeletion } from './deletion';
import { editRecord, getEditedGroups } from './editRecord';
import { applyFieldGroups, createTimestamps } from './fieldGroups';
import type { GameDraft, GameFormValues } from './gameForm';
import { parseScore } from './gameFormSchema';
import { createRandomId } from './ids';
import { getInitialUploadState, toLocalPhoto } from './photos';
import type { Game, Photo, Profile } from './records';

/** The fields of a game that the user enters, apart from its collection. */
export type GameFields = Pick<
  Game,
  | 'date'
  | 'homeTeamId'
  | 'awayTeamId'
  | 'homeScore'
  | 'awayScore'
  | 'homeShootoutScore'
  | 'awayShootoutScore'
  | 'leagueId'
  | 'venueId'
  | 'seatLabel'
  | 'notes'
>;

/** `values` has passed `gameFormSchema`. */
export function toGameFields(values: GameFormValues): GameFields {
  if (values.homeTeam === null || values.awayTeam === null) {
    throw new TypeError('values.homeTeam and values.awayTeam must not be null');
  }
  return {
    date: values.date,
    homeTeamId: values.homeTeam.id,
    awayTeamId: values.awayTeam.id,
    homeScore: parseScore(values.homeScore),
    awayScore: parseScore(values.awayScore),
    homeShootoutScore: parseScore(values.homeShootoutScore),
    awayShootoutScore: parseScore(values.awayShootoutScore),
    leagueId: values.league?.id ?? null,
    venueId: values.venue?.id ?? null,
    seatLabel: values.seatLabel.trim(),
    notes: values.notes,
  };
}

export function createGameRecord(
  fields: GameFields & Pick<Game, 'id' | 'collectionId' | 'createdBy'>,
  time: number,
): Game {
  return {
    ...fields,
    externalFixtureId: null,
    createdAt: new Date(time).toISOString(),
    deletedAt: null,
    deletedOnDeviceId: null,
    ...createTimestamps('game', time),
  };
}

/**
 * Writes the field groups that the user changed in `draft` over `game`. Other groups keep their
 * stored values, which sync may have updated since the editor opened.
 */
export function applyDraftToGame(game: Game, draft: GameDraft, time: number): Game {
  const initialGame = draft.isNewGame ? game : { ...game, ...toGameFields(draft.initialValues) };
  return applyFieldGroups(
    game,
    getEditedGroups('game', initialGame, toGameFields(draft.values), time),
  );
}

/**
 * Returns `storedPhotos` with the removals, ticket changes and additions of `draft`. A photo that
 * the user did not change keeps its identity.
 */
export function applyDraftToPhotos(
  storedPhotos: readonly Photo[],
  draft: GameDraft,
  profile: Profile,
  time: number,
): Photo[] {
  const initialPhotos = new Map(draft.initialValues.photos.map(photo => [photo.id, photo]));
  const draftPhotos = new Map(draft.values.photos.map(photo => [photo.id, photo]));
  const deletion = createDeletion(profile, time);
  const editedPhotos = storedPhotos.map(photo => {
    const initialPhoto = initialPhotos.get(photo.id);
    const draftPhoto = draftPhotos.get(photo.id);
    if (!initialPhoto || initialPhoto.isTicket === draftPhoto?.isTicket) {
      return photo;
    }
    return draftPhoto
      ? editRecord('photo', photo, { isTicket: draftPhoto.isTicket }, time)
      : { ...editRecord('photo', photo, deletion, time), isDeletedWithGame: false };
  });

  const storedIds = new Set(storedPhotos.map(photo => photo.id));
  const uploadBatchId = createRandomId();
  const timestamps = createTimestamps('photo', time);
  const addedPhotos = draft.values.photos
    .filter(photo => !storedIds.has(photo.id))
    .map((photo, index) =>
      toLocalPhoto(
        {
          ...photo,
          gameId: draft.gameId,
          isFavorite: false,
          createdBy: profile.accountUserId,
          createdAt: new Date(time + index).toISOString(),
          uploadBatchId,
          deletedAt: null,
          deletedOnDeviceId: null,
          ...timestamps,
        },
        getInitialUploadState(profile),
      ),
    );
  return [...editedPhotos, ...addedPhotos];
}
