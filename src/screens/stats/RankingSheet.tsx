import { useMemo, type ReactElement } from 'react';

import { OptionSheet } from '@/components/OptionSheet';
import { TeamAvatar } from '@/components/TeamAvatar';
import { toCatalogOption } from '@/components/toCatalogOption';
import { getCatalogRecords } from '@/domain/catalogRecords';
import type { CatalogKind } from '@/domain/records';
import type { GameGroups } from '@/domain/stats/groupGames';
import { rankRecords } from '@/domain/stats/rankRecords';
import { useJournal } from '@/hooks/useJournal';

interface RankingSheetProps {
  title: string;
  kind: CatalogKind;
  groups: GameGroups;
  /** Called after `onClose`. */
  onSelect: (recordId: string) => void;
  onClose: () => void;
}

/** Lists every record of `groups`, by descending count. */
export function RankingSheet({
  title,
  kind,
  groups,
  onSelect,
  onClose,
}: RankingSheetProps): ReactElement {
  const records = getCatalogRecords(useJournal('teams', 'leagues', 'venues'), kind);
  const options = useMemo(
    () =>
      rankRecords(records, groups).map(({ record, gameCount }) =>
        toCatalogOption(record, gameCount),
      ),
    [groups, records],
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
