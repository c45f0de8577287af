import { listCollectionOptions } from '@/components/collectionOptions';
import type { Option } from '@/components/OptionSheet';
import { toCatalogOption } from '@/components/toCatalogOption';
import { countGamesByRecordId } from '@/domain/catalog/catalogUsage';
import { getCatalogRecords } from '@/domain/catalogRecords';
import type { GameFilter } from '@/domain/filterGames';
import { getRecord, type Catalog, type Journal } from '@/domain/journal';
import type { CatalogKind } from '@/domain/records';
import type { RoleSource } from '@/domain/roles';
import { listSeasons } from '@/domain/seasons';
import { compareStrings } from '@/domain/text';

type OptionSource = Catalog & RoleSource & Pick<Journal, 'activeGames'>;

export interface FilterField {
  key: Exclude<keyof GameFilter, 'isAttendedOnly'>;
  label: string;
  allLabel: string;
  getValueLabel: (journal: OptionSource, value: string) => string | undefined;
  listOptions: (journal: OptionSource) => Option<string>[];
}

/** Lists the records that have a game: favourites first, then by game count. */
function listCatalogOptions(journal: OptionSource, kind: CatalogKind): Option<string>[] {
  const records = getCatalogRecords(journal, kind);
  return [...countGamesByRecordId(journal.activeGames, kind)]
    .map(([recordId, gameCount]) => ({ record: getRecord(records, recordId), gameCount }))
    .sort(
      (left, right) =>
        Number(right.record.isFavorite) - Number(left.record.isFavorite) ||
        right.gameCount - left.gameCount ||
        compareStrings(left.record.name, right.record.name),
    )
    .map(({ record, gameCount }) => toCatalogOption(record, gameCount));
}

function createCatalogField(kind: CatalogKind, label: string, allLabel: string): FilterField {
  return {
    key: `${kind}Id`,
    label,
    allLabel,
    getValueLabel: (journal, recordId) => getCatalogRecords(journal, kind).get(recordId)?.name,
    listOptions: journal => listCatalogOptions(journal, kind),
  };
}

export const FILTER_FIELDS: readonly FilterField[] = [
  createCatalogField('team', 'Team', 'All teams'),
  {
    key: 'season',
    label: 'Season',
    allLabel: 'All seasons',
    getValueLabel: (_, season) => season,
    listOptions: ({ leagues, activeGames }) =>
      listSeasons(leagues, activeGames).map(season => ({ value: season, label: season })),
  },
  createCatalogField('league', 'League', 'All leagues'),
  createCatalogField('venue', 'Venue', 'All venues'),
  {
    key: 'collectionId',
    label: 'Collection',
    allLabel: 'All collections',
    getValueLabel: ({ collections }, collectionId) => collections.get(collectionId)?.name,
    listOptions: listCollectionOptions,
  },
];
