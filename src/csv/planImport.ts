import { isMarkedAttended } from '@/domain/attendance';
import { DEFAULT_TEAM_LEVEL } from '@/domain/catalogRecords';
import { getRecord, type Journal } from '@/domain/journal';
import { LongTask } from '@/domain/LongTask';
import type { Game, League, Team } from '@/domain/records';
import { isCreatedByUser } from '@/domain/roles';

import { CatalogResolver, type GameReferences } from './CatalogResolver';
import type { CsvGame } from './CsvGame';
import type { ParsedCsv } from './parseGamesCsv';
import { removeDuplicates, type MatchKeys } from './removeDuplicates';

export interface ImportChoices {
  /** Null stands for the default collection, which may not exist yet. */
  collectionId: string | null;
  /** The first month, 1 to 12, of each new league's season, by the league's name. */
  seasonStartMonths: ReadonlyMap<string, number>;
}

export interface ImportRequest extends ImportChoices {
  parsedCsv: ParsedCsv;
  /** Milliseconds since the Unix epoch. */
  time: number;
}

export interface PlannedGame {
  game: CsvGame;
  references: GameReferences;
  matchKeys: MatchKeys;
  /** Increases with the row index, so that games on one date keep their file order. */
  creationTime: number;
}

export interface ImportPlan {
  newGames: PlannedGame[];
  /** How many rows match a game that the journal has. */
  duplicateCount: number;
  /** The unsaved leagues of `newGames`. */
  newLeagues: League[];
}

function getMatchKeys(
  resolver: CatalogResolver,
  { date, homeScore, awayScore }: Pick<Game, 'date' | 'homeScore' | 'awayScore'>,
  homeTeam: Team,
  awayTeam: Team,
): MatchKeys {
  const homeKey = resolver.getTeamKey(homeTeam);
  const awayKey = resolver.getTeamKey(awayTeam);
  const scoreKey = `${date}\n${homeScore}\n${awayScore}`;
  return {
    result: `${scoreKey}\n${homeTeam.id}\n${awayTeam.id}`,
    fixture: `${date}\n${homeKey}\n${awayKey}`,
    homeTeam: `${scoreKey}\n${homeKey}`,
    awayTeam: `${scoreKey}\n${awayKey}`,
    score: scoreKey,
  };
}

/** A key that omits a team applies only if that team has been renamed or merged in the journal. */
function getRowMatchKeys(
  resolver: CatalogResolver,
  game: CsvGame,
  { homeTeam, awayTeam }: GameReferences,
): MatchKeys {
  const keys = getMatchKeys(resolver, game, homeTeam, awayTeam);
  const hasFormerHomeName = resolver.hasFormerName(homeTeam);
  const hasFormerAwayName = resolver.hasFormerName(awayTeam);
  return {
    ...keys,
    homeTeam: hasFormerAwayName ? keys.homeTeam : null,
    awayTeam: hasFormerHomeName ? keys.awayTeam : null,
    score: hasFormerHomeName && hasFormerAwayName ? keys.score : null,
  };
}

/**
 * Another person's record of a game does not stand in for the user's own row, unless the user marked
 * it as attended or imports into its collection. An export lists those records too.
 */
function canMatchRow(journal: Journal, game: Game, request: ImportRequest): boolean {
  return (
    request.parsedCsv.isExport ||
    game.collectionId === request.collectionId ||
    isCreatedByUser(journal.profile, game) ||
    isMarkedAttended(journal, game)
  );
}

/** Resolves to what importing `request.parsedCsv` would add to `journal`. Writes nothing. */
export async function planImport(
  journal: Journal,
  request: ImportRequest,
  task = new LongTask(),
): Promise<ImportPlan> {
  const { parsedCsv, seasonStartMonths, time } = request;
  const { games, isExport, ownTeam } = parsedCsv;
  if (parsedCsv.isDateOrderAmbiguous) {
    throw new RangeError('parsedCsv.isDateOrderAmbiguous is true; parse with options.dateOrder');
  }
  const resolver = await CatalogResolver.indexCatalog(
    journal,
    { isExport, seasonStartMonths, defaultTeamLevel: ownTeam?.level ?? DEFAULT_TEAM_LEVEL, time },
    task.createSubtask(0, 0),
  );

  const storedGames: MatchKeys[] = [];
  await task.createSubtask(0, 0.2).processItems(journal.activeGames, game => {
    if (canMatchRow(journal, game, request)) {
      const homeTeam = getRecord(journal.teams, game.homeTeamId);
      const awayTeam = getRecord(journal.teams, game.awayTeamId);
      storedGames.push(getMatchKeys(resolver, game, homeTeam, awayTeam));
    }
  });

  const fileGames: PlannedGame[] = [];
  await task.createSubtask(0.2, 0.8).processItems(games, (game, index) => {
    const references = resolver.resolveReferences(game);
    fileGames.push({
      game,
      references,
      creationTime: time - games.length + index,
      matchKeys: getRowMatchKeys(resolver, game, references),
    });
  });

  const newGames = await removeDuplicates(fileGames, storedGames, task.createSubtask(0.8, 1));
  const newLeagues = [...new Set(newGames.map(({ references }) => references.league))]
    .filter(league => league !== null)
    .filter(league => !journal.leagues.has(league.id));
  return { newGames, duplicateCount: games.length - newGames.length, newLeagues };
}
