import { useMemo, type ReactElement } from 'react';

import { OptionSheet } from '@/components/OptionSheet';
import { TeamAvatar } from '@/components/TeamAvatar';
import { describeCatalogRecord } from '@/domain/catalog/catalogText';
import { getCatalogRecords } from '@/domain/catalogRecords';
import type { CatalogKind } from '@/domain/records';
import { rankRecords, type GameCounts } from '@/domain/stats/rankings';
import { useJournal } from '@/hooks/useJournal';

interface RankingSheetProps {
  title: string;
  kind: CatalogKind;
  gameCounts: GameCounts;
  /** Called after `onClose`. */
  onSelect: (recordId: string) => void;
  onClose: () => void;
}

/** Lists every record of `gameCounts`, by descending count. */
export function RankingSheet({
  title,
  kind,
  gameCounts,
  onSelect,
  onClose,
}: RankingSheetProps): ReactElement {
  const records = getCatalogRecords(useJournal('teams', 'leagues', 'venues'), kind);
  const options = useMemo(
    () =>
      rankRecords(records, gameCounts).map(({ record, gameCount }) => ({
        value: record.id,
        label: record.name,
        description: describeCatalogRecord(record, gameCount),
        isFavorite: record.isFavorite,
      })),
    [gameCounts, records],
  );

  return (
    <OptionSheet
      title={title}
      options={options}
      renderLeading={option => (kind === 'team' ? <TeamAvatar name={option.label} /> : null)}
      onSelect={recordId => {
        onClose();
        onSelect(recordId);
      }}
      onClose={onClose}
    />
  );
}
