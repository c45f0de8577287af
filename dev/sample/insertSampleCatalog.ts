import { createLeague, createTeam, createVenue } from '@/domain/catalogRecords';
import { editRecord } from '@/domain/editRecord';
import type { JournalTransaction } from '@/storage/JournalTransaction';

import { SAMPLE_LEAGUES } from './sampleLeagues';

const FAVORITE_LEAGUE_COUNT = 3;

/** Inserts the sample leagues, teams and venues, and returns their ids by unformatted name. */
export function insertSampleCatalog(
  transaction: JournalTransaction,
  formatName: (name: string) => string,
): Map<string, string> {
  const { journal, time } = transaction;
  const idsByName = new Map<string, string>();

  SAMPLE_LEAGUES.forEach(({ name, level, seasonStartMonth, teams }, sortOrder) => {
    const preferences = sortOrder < FAVORITE_LEAGUE_COUNT ? { isFavorite: true, sortOrder } : {};
    const league = createLeague(
      journal.leagues,
      { name: formatName(name), seasonStartMonth },
      time,
    );
    transaction.insertRecord('league', editRecord('league', league, preferences, time));
    idsByName.set(name, league.id);

    teams.forEach((sampleTeam, teamIndex) => {
      const teamPreferences = teamIndex === 0 ? preferences : {};
      const team = createTeam(journal.teams, formatName(sampleTeam.name), level);
      transaction.insertRecord('team', editRecord('team', team, teamPreferences, time));
      idsByName.set(sampleTeam.name, team.id);

      const venueFields = { ...sampleTeam.venue, name: formatName(sampleTeam.venue.name) };
      const venue = createVenue(journal.venues, venueFields, time);
      transaction.insertRecord('venue', editRecord('venue', venue, teamPreferences, time));
      idsByName.set(sampleTeam.venue.name, venue.id);
    });
  });
  return idsByName;
}
