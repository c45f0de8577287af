import type { LongTask } from '@/domain/LongTask';

/** From the strictest match to the loosest. */
const KEY_NAMES = ['result', 'fixture', 'homeTeam', 'awayTeam', 'score'] as const;

/** Two games can pair up if one of their keys is equal and not null. */
export type MatchKeys = Record<(typeof KEY_NAMES)[number], string | null>;

/**
 * Resolves to `fileGames` less one match for each of `storedGames`. Stricter matches pair up first,
 * so a journal with only the second game of a doubleheader gains the first.
 */
export async function removeDuplicates<FileGame extends { matchKeys: MatchKeys }>(
  fileGames: FileGame[],
  storedGames: readonly MatchKeys[],
  task: LongTask,
): Promise<FileGame[]> {
  const unpairedStoredGames = new Set(storedGames);
  let unpairedFileGames = fileGames;
  for (const [index, keyName] of KEY_NAMES.entries()) {
    if (unpairedStoredGames.size === 0) {
      break;
    }
    const subtask = task.createSubtask(index / KEY_NAMES.length, (index + 1) / KEY_NAMES.length);
    const storedGamesByKey = new Map<string | null, MatchKeys[]>();
    await subtask.createSubtask(0, 0.5).processItems([...unpairedStoredGames], storedGame => {
      const group = storedGamesByKey.get(storedGame[keyName]) ?? [];
      group.push(storedGame);
      storedGamesByKey.set(storedGame[keyName], group);
    });
    storedGamesByKey.delete(null);

    const remainingGames: FileGame[] = [];
    await subtask.createSubtask(0.5, 1).processItems(unpairedFileGames, fileGame => {
      const storedGame = storedGamesByKey.get(fileGame.matchKeys[keyName])?.pop();
      if (storedGame) {
        unpairedStoredGames.delete(storedGame);
      } else {
        remainingGames.push(fileGame);
      }
    });
    unpairedFileGames = remainingGames;
  }
  task.onProgress(1);
  return unpairedFileGames;
}
