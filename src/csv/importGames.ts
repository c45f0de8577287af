import { createGameRecord } from '@/domain/applyGameDraft';
import { splitIntoChunks } from '@/domain/arrays';
import { UserFacingError } from '@/domain/errors';
import { createRandomId } from '@/domain/ids';
import { LongTask } from '@/domain/LongTask';
import { canEditGames } from '@/domain/roles';
import { ensureDefaultCollection } from '@/storage/ensureDefaultCollection';
import type { JournalRepository } from '@/storage/JournalRepository';
import type { JournalTransaction } from '@/storage/JournalTransaction';
import { saveAttendance } from '@/storage/saveAttendance';
import { saveCatalogChoices } from '@/storage/saveCatalogChoices';

import { planImport, type ImportRequest, type PlannedGame } from './planImport';

export interface ImportSummary {
  addedCount: number;
  duplicateCount: number;
}

/** A game makes at most 12 changes (6 records and their queue entries), so a chunk is one atomic write. */
const GAMES_PER_CHUNK = 80;
const PLAN_FRACTION = 0.2;

function resolveCollectionId(transaction: JournalTransaction, collectionId: string | null): string {
  if (collectionId !== null && !canEditGames(transaction.journal, collectionId)) {
    throw new UserFacingError('You can no longer add games to that collection. Choose another.');
  }
  return collectionId ?? ensureDefaultCollection(transaction).id;
}

function insertGame(
  transaction: JournalTransaction,
  { game, references, creationTime }: PlannedGame,
  collectionId: string,
): void {
  saveCatalogChoices(transaction, references);
  const record = createGameRecord(
    {
      id: createRandomId(),
      collectionId,
      createdBy: transaction.profile.accountUserId,
      date: game.date,
      homeTeamId: references.homeTeam.id,
      awayTeamId: references.awayTeam.id,
      homeScore: game.homeScore,
      awayScore: game.awayScore,
      homeShootoutScore: game.homeShootoutScore,
      awayShootoutScore: game.awayShootoutScore,
      leagueId: references.league?.id ?? null,
      venueId: references.venue?.id ?? null,
      seatLabel: game.seatLabel,
      notes: game.notes,
    },
    transaction.time,
  );
  transaction.insertRecord('game', { ...record, createdAt: new Date(creationTime).toISOString() });
  if (game.isAttended === false) {
    saveAttendance(transaction, record.id, false);
  }
}

/**
 * Adds the games of `request.parsedCsv` that the journal lacks. After a failure or an abort, the
 * stored chunks remain and a repeated call adds the rest.
 */
export async function importGames(
  repository: JournalRepository,
  request: ImportRequest,
  task = new LongTask(),
): Promise<ImportSummary> {
  const { newGames, duplicateCount } = await planImport(
    repository.getJournal(),
    request,
    task.createSubtask(0, PLAN_FRACTION),
  );
  await task
    .createSubtask(PLAN_FRACTION, 1)
    .processItems(splitIntoChunks(newGames, GAMES_PER_CHUNK), chunk =>
      repository.runTransaction(transaction => {
        const collectionId = resolveCollectionId(transaction, request.collectionId);
        chunk.forEach(plannedGame => insertGame(transaction, plannedGame, collectionId));
      }),
    );
  return { addedCount: newGames.length, duplicateCount };
}
