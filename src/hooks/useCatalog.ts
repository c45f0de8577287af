import { useMemo } from 'react';

import { countGamesByRecordId } from '@/domain/catalog/catalogUsage';
import { getCatalogRecords } from '@/domain/catalogRecords';
import type { CatalogKind, CatalogRecord } from '@/domain/records';

import { useJournal } from './useJournal';

export interface CatalogState {
  records: ReadonlyMap<string, CatalogRecord>;
  /** The number of undeleted games by record id. An unused record has no entry. */
  gameCounts: ReadonlyMap<string, number>;
}

export function useCatalog(kind: CatalogKind): CatalogState {
  const { activeGames, ...catalog } = useJournal('activeGames', 'teams', 'leagues', 'venues');
  const gameCounts = useMemo(() => countGamesByRecordId(activeGames, kind), [activeGames, kind]);
  return { records: getCatalogRecords(catalog, kind), gameCounts };
}
