import type { LongTask } from '@/domain/LongTask';

export interface GameKeys {
  /** Equal for games with the same date and team names. */
  fixtureKey: string;
  /** Equal for games that also have the same team records and scores. */
  resultKey: string;
}

function incrementCount(counts: Map<string, number>, key: string): void {
  counts.set(key, (counts.get(key) ?? 0) + 1);
}

/** Returns false, and changes nothing, if the count of `key` is 0. */
function decrementCount(counts: Map<string, number>, key: string): boolean {
  const count = counts.get(key) ?? 0;
  if (count > 0) {
    counts.set(key, count - 1);
  }
  return count > 0;
}

/**
 * Resolves to `fileGames` less one occurrence of a fixture for each in `storedGames`. Equal results
 * pair up first, so a journal with only the second game of a doubleheader gains the first.
 */
export async function removeDuplicates<FileGame extends GameKeys>(
  fileGames: readonly FileGame[],
  storedGames: readonly GameKeys[],
  task: LongTask,
): Promise<FileGame[]> {
  const fixtureCounts = new Map<string, number>();
  const resultCounts = new Map<string, number>();
  await task.createSubtask(0, 0.3).processItems(storedGames, game => {
    incrementCount(fixtureCounts, game.fixtureKey);
    incrementCount(resultCounts, game.resultKey);
  });

  const unpairedGames: FileGame[] = [];
  await task.createSubtask(0.3, 0.7).processItems(fileGames, game => {
    if (decrementCount(resultCounts, game.resultKey)) {
      decrementCount(fixtureCounts, game.fixtureKey);
    } else {
      unpairedGames.push(game);
    }
  });

  const newGames: FileGame[] = [];
  await task.createSubtask(0.7, 1).processItems(unpairedGames, game => {
    if (!decrementCount(fixtureCounts, game.fixtureKey)) {
      newGames.push(game);
    }
  });
  return newGames;
}
