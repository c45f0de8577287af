import { getSearchText } from './catalog/catalogNames';
import type { Journal } from './journal';
import type { CatalogRecord, Team, TeamLevel, Venue } from './records';
import { normalizeName } from './text';

/** Returns the records whose normalized name equals that of `name`, hidden ones last. */
export function listRecordsByName<R extends CatalogRecord>(
  records: ReadonlyMap<string, R>,
  name: string,
): R[] {
  const normalizedName = normalizeName(name);
  // The search text is cached, so a keystroke normalizes only the names that could match.
  return [...records.values()]
    .filter(record => getSearchText(record).startsWith(normalizedName))
    .filter(record => normalizeName(record.name) === normalizedName)
    .sort((left, right) => Number(left.isHidden) - Number(right.isHidden));
}

export function findTeam(
  teams: Journal['teams'],
  name: string,
  level: TeamLevel,
): Team | undefined {
  return listRecordsByName(teams, name).find(team => team.level === level);
}

export function findVenue(
  venues: Journal['venues'],
  name: string,
  city: string | null,
): Venue | undefined {
  return listRecordsByName(venues, name).find(
    venue => normalizeName(venue.city ?? '') === normalizeName(city ?? ''),
  );
}
