import { useState, type ReactElement } from 'react';

import { ListGroup } from '@/components/ListGroup';
import { Section } from '@/components/Section';
import type { GameFilter } from '@/domain/filterGames';
import type { CatalogKind } from '@/domain/records';
import type { Ranking } from '@/domain/stats/calculateStats';
import { formatCount } from '@/domain/text';

import { RankingRow } from './RankingRow';
import { RankingSheet } from './RankingSheet';

interface RankingSectionProps {
  kind: CatalogKind;
  ranking: Ranking;
  onOpenHistory: (filter: GameFilter) => void;
}

export function RankingSection({
  kind,
  ranking,
  onOpenHistory,
}: RankingSectionProps): ReactElement | null {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { counts, topEntries } = ranking;

  if (topEntries.length === 0) {
    return null;
  }

  const showAllAction = {
    label: `All ${formatCount(counts.size, kind)}`,
    onPress: () => setIsSheetOpen(true),
  };

  function openRecordHistory(recordId: string): void {
    onOpenHistory({ [`${kind}Id`]: recordId });
  }

  return (
    <Section
      title={`Top ${kind}s`}
      action={counts.size > topEntries.length ? showAllAction : undefined}>
      <ListGroup>
        {topEntries.map(entry => (
          <RankingRow
            key={entry.record.id}
            entry={entry}
            maxGameCount={topEntries[0].gameCount}
            onPress={openRecordHistory}
          />
        ))}
      </ListGroup>
      {isSheetOpen && (
        <RankingSheet
          title={showAllAction.label}
          kind={kind}
          counts={counts}
          onSelect={openRecordHistory}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Section>
  );
}
