import { useMemo, type ReactElement } from 'react';

import { OptionSheet } from '@/components/OptionSheet';
import { TeamAvatar } from '@/components/TeamAvatar';
import { toCatalogOption } from '@/components/toCatalogOption';
import { getCatalogRecords } from '@/domain/catalogRecords';
import type { CatalogKind } from '@/domain/records';
import type { GameCounts } from '@/domain/stats/tallyGames';
import { rankRecords } from '@/domain/stats/rankRecords';
import { useJournal } from '@/hooks/useJournal';

interface RankingSheetProps {
  title: string;
  kind: CatalogKind;
  counts: GameCounts;
  /** Called after `onClose`. */
  onSelect: (recordId: string) => void;
  onClose: () => void;
}

/** Lists every record of `counts`, by descending count. */
export function RankingSheet({
  title,
  kind,
  counts,
  onSelect,
  onClose,
}: RankingSheetProps): ReactElement {
  const records = getCatalogRecords(useJournal('teams', 'leagues', 'venues'), kind);
  const options = useMemo(
    () =>
      rankRecords(records, counts).map(({ record, gameCount }) =>
        toCatalogOption(record, gameCount),
      ),
    [counts, records],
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
