import type { Game } from './records';

/** Orders games by `date`, then `createdAt`, then `id`, all descending. */
export function compareGamesNewestFirst(left: Game, right: Game): number {
  if (left.date !== right.date) {
    return left.date < right.date ? 1 : -1;
  }
  if (left.createdAt !== right.createdAt) {
    return left.createdAt < right.createdAt ? 1 : -1;
  }
  if (left.id !== right.id) {
    return left.id < right.id ? 1 : -1;
  }
  return 0;
}

/** Returns the index that `game` has, or would have, in `sortedGames` (newest first). */
export function findGameIndex(sortedGames: readonly Game[], game: Game): number {
  let startIndex = 0;
  let endIndex = sortedGames.length;
  while (startIndex < endIndex) {
    const middleIndex = Math.floor((startIndex + endIndex) / 2);
    if (compareGamesNewestFirst(sortedGames[middleIndex], game) < 0) {
      startIndex = middleIndex + 1;
    } else {
      endIndex = middleIndex;
    }
  }
  return startIndex;
}
