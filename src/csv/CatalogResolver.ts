import { createLeague, createTeam, createVenue, deriveCatalogId } from '@/domain/catalogRecords';
import type { Catalog } from '@/domain/journal';
import type { LongTask } from '@/domain/LongTask';
import type { League, Team, TeamLevel, Venue } from '@/domain/records';
import { DEFAULT_SEASON_START_MONTH } from '@/domain/seasons';

import type { CsvGame } from './CsvGame';
import { NameIndex } from './NameIndex';

export interface GameReferences {
  homeTeam: Team;
  awayTeam: Team;
  league: League | null;
  venue: Venue | null;
}

interface ResolverOptions {
  /** In an export a blank city means that the venue has none. Elsewhere it matches any city. */
  isExport: boolean;
  /** The user's answer for each new league, by name. */
  seasonStartMonths: ReadonlyMap<string, number>;
  /** The level of a new team whose row gives none. */
  defaultTeamLevel: TeamLevel;
  time: number;
}

/** Resolves names to the records of a catalog, or else to unsaved records, each created once. */
export class CatalogResolver {
  private readonly catalog: Catalog;
  private readonly options: ResolverOptions;
  private readonly teams = new NameIndex<Team>();
  private readonly leagues = new NameIndex<League>();
  private readonly venues = new NameIndex<Venue>();
  private readonly formerNameResults = new Map<Team, boolean>();

  private constructor(catalog: Catalog, options: ResolverOptions) {
    this.catalog = catalog;
    this.options = options;
  }

  static async indexCatalog(
    catalog: Catalog,
    options: ResolverOptions,
    task: LongTask,
  ): Promise<CatalogResolver> {
    const resolver = new CatalogResolver(catalog, options);
    await resolver.teams.addRecords(catalog.teams, task);
    await resolver.leagues.addRecords(catalog.leagues, task);
    await resolver.venues.addRecords(catalog.venues, task);
    return resolver;
  }

  resolveReferences(game: CsvGame): GameReferences {
    return {
      homeTeam: this.resolveTeam(game.homeTeamName, game.homeTeamLevel),
      awayTeam: this.resolveTeam(game.awayTeamName, game.awayTeamLevel),
      league: game.leagueName === null ? null : this.resolveLeague(game.leagueName, game),
      venue: game.venueName === null ? null : this.resolveVenue(game.venueName, game),
    };
  }

  /** Returns the normalized name of `team`. */
  getTeamKey(team: Team): string {
    return this.teams.getKey(team.name);
  }

  /** Returns whether the games logged under the name of `team` may now have a renamed or merged team. */
  hasFormerName(team: Team): boolean {
    let result = this.formerNameResults.get(team);
    if (result === undefined) {
      const firstTeam = this.catalog.teams.get(deriveCatalogId('team', team.name, team.level));
      result =
        team.isHidden ||
        (firstTeam !== undefined && this.getTeamKey(firstTeam) !== this.getTeamKey(team));
      this.formerNameResults.set(team, result);
    }
    return result;
  }

  private resolveTeam(name: string, level: TeamLevel | undefined): Team {
    return (
      this.teams.listRecords(name).find(team => level === undefined || team.level === level) ??
      this.teams.addRecord(
        createTeam(this.catalog.teams, name, level ?? this.options.defaultTeamLevel),
      )
    );
  }

  private resolveLeague(name: string, game: CsvGame): League {
    const { seasonStartMonths, time } = this.options;
    const seasonStartMonth =
      seasonStartMonths.get(name) ?? game.seasonStartMonth ?? DEFAULT_SEASON_START_MONTH;
    return (
      this.leagues.listRecords(name).at(0) ??
      this.leagues.addRecord(createLeague(this.catalog.leagues, { name, seasonStartMonth }, time))
    );
  }

  private findVenue(name: string, city: string): Venue | undefined {
    const venues = this.venues.listRecords(name);
    const cityKey = this.venues.getKey(city);
    const exactMatch = venues.find(venue => this.venues.getKey(venue.city ?? '') === cityKey);
    if (this.options.isExport) {
      return exactMatch;
    }
    return city === '' ? venues.at(0) : (exactMatch ?? venues.find(venue => !venue.city));
  }

  private resolveVenue(name: string, game: CsvGame): Venue {
    const fields = {
      name,
      city: game.venueCity ?? null,
      country: game.venueCountry ?? null,
      latitude: game.venueLatitude ?? null,
      longitude: game.venueLongitude ?? null,
    };
    return (
      this.findVenue(name, game.venueCity ?? '') ??
      this.venues.addRecord(createVenue(this.catalog.venues, fields, this.options.time))
    );
  }
}
