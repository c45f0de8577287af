import { addDays } from '../dates';
import { createEmptyFormValues, toFormValues, type GameDraft } from '../gameForm';
import { createRandomId } from '../ids';
import type { Journal } from '../journal';
import type { IsoDate } from '../records';
import { canEditGames, type RoleSource } from '../roles';

/** With `gameId` the draft edits that game. The other properties are a new game's initial values. */
interface DraftRequest {
  gameId?: string;
  date?: IsoDate;
  collectionId?: string;
}

export function canEditGame(journal: RoleSource & Pick<Journal, 'games'>, gameId: string): boolean {
  const game = journal.games.get(gameId);
  return game?.deletedAt === null && canEditGames(journal, game.collectionId);
}

/** Returns null if `request.gameId` names a game that the user cannot edit. */
export function createDraft(
  journal: Journal,
  request: DraftRequest,
  today: IsoDate,
): GameDraft | null {
  const { gameId, date = today, collectionId } = request;
  const id = createRandomId();
  if (gameId === undefined) {
    const values = {
      ...createEmptyFormValues(date),
      collectionId: collectionId && canEditGames(journal, collectionId) ? collectionId : null,
    };
    return { id, gameId: createRandomId(), isNewGame: true, initialValues: values, values };
  }
  const game = journal.games.get(gameId);
  if (!game || !canEditGame(journal, gameId)) {
    return null;
  }
  const values = toFormValues(journal, game);
  return { id, gameId, isNewGame: false, initialValues: values, values };
}

export function hasDraftChanges({ initialValues, values }: GameDraft): boolean {
  return JSON.stringify(values) !== JSON.stringify(initialValues);
}

/** Returns whether `date` is more than one day after `today`, which is allowed with a warning. */
export function isAfterTomorrow(date: IsoDate, today: IsoDate): boolean {
  return date > addDays(today, 1);
}
