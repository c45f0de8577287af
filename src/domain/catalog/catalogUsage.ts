import type { CatalogKind, Game } from '../records';

type ReferenceField = 'homeTeamId' | 'awayTeamId' | 'leagueId' | 'venueId';

const REFERENCE_FIELDS: Record<CatalogKind, ReferenceField[]> = {
  team: ['homeTeamId', 'awayTeamId'],
  league: ['leagueId'],
  venue: ['venueId'],
};

export function listReferringGames(
  games: Iterable<Game>,
  kind: CatalogKind,
  recordId: string,
): Game[] {
  return [...games].filter(game => REFERENCE_FIELDS[kind].some(field => game[field] === recordId));
}

/** Returns the changes that make `game` refer to `targetId` wherever it refers to `sourceId`. */
export function getReferenceChanges(
  game: Game,
  kind: CatalogKind,
  sourceId: string,
  targetId: string,
): Partial<Game> {
  const fields = REFERENCE_FIELDS[kind].filter(field => game[field] === sourceId);
  return Object.fromEntries(fields.map(field => [field, targetId]));
}

/** A record that no game refers to has no entry. */
export function countGamesByRecordId(
  games: readonly Game[],
  kind: CatalogKind,
): Map<string, number> {
  const gameCounts = new Map<string, number>();
  for (const field of REFERENCE_FIELDS[kind]) {
    for (const game of games) {
      const recordId = game[field];
      if (recordId !== null) {
        gameCounts.set(recordId, (gameCounts.get(recordId) ?? 0) + 1);
      }
    }
  }
  return gameCounts;
}
