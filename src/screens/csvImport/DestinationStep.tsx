import { useState, type ReactElement } from 'react';

import { BottomBar } from '@/components/BottomBar';
import { Button } from '@/components/Button';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import type { ParsedCsv } from '@/csv/parseGamesCsv';
import type { ImportPlan } from '@/csv/planImport';
import type { League } from '@/domain/records';
import { formatCount } from '@/domain/text';
import { useDateFormat } from '@/hooks/useDateFormat';
import { CountCards } from '@/screens/backup/CountCards';

import { CollectionSelect } from './CollectionSelect';
import { GroupedList } from './GroupedList';
import { SeasonStartSheet } from './SeasonStartSheet';
import type { GameImport } from './useGameImport';

interface DestinationStepProps {
  parsedCsv: ParsedCsv;
  plan: ImportPlan;
  gameImport: GameImport;
}

export function DestinationStep({
  parsedCsv,
  plan,
  gameImport,
}: DestinationStepProps): ReactElement {
  const { choices, failure } = gameImport;
  const { formatDate } = useDateFormat();
  const [editedLeagues, setEditedLeagues] = useState<League[]>([]);
  const newGameCount = plan.newGames.length;
  const getStartMonth = (league: League): number =>
    choices.seasonStartMonths.get(league.name) ?? league.seasonStartMonth;

  function renderLeague(league: League): ReactElement {
    const startDate = `2000-${String(getStartMonth(league)).padStart(2, '0')}-01`;
    return (
      <ListRow
        title={league.name}
        subtitle={`Starts in ${formatDate(startDate, 'month')}`}
        onPress={() => setEditedLeagues([league])}
      />
    );
  }

  return (
    <Screen>
      <GroupedList items={plan.newLeagues} renderRow={renderLeague}>
        {failure && <Notice tone="error" {...failure} />}
        {gameImport.isInterrupted && (
          <Notice message="Any games added so far stay in your journal. Import again to add the rest." />
        )}
        <CountCards
          counts={[
            { label: newGameCount === 1 ? 'New game' : 'New games', count: newGameCount },
            {
              label: plan.duplicateCount === 1 ? 'Duplicate' : 'Duplicates',
              count: plan.duplicateCount,
            },
          ]}
        />
        <CollectionSelect
          value={choices.collectionId}
          onChange={collectionId => gameImport.planImport(parsedCsv, collectionId)}
        />
        {plan.newLeagues.length > 0 && (
          <Section
            title="When does each season start?"
            action={
              plan.newLeagues.length > 1
                ? { label: 'Set all at once', onPress: () => setEditedLeagues(plan.newLeagues) }
                : undefined
            }
            footnote="These leagues are new to your journal. Keep January for a season that fits in one calendar year."
          />
        )}
      </GroupedList>
      <BottomBar>
        <Button
          label={newGameCount > 0 ? `Import ${formatCount(newGameCount, 'game')}` : 'Finish'}
          isBusy={gameImport.isRunning}
          onPress={() => gameImport.importGames(parsedCsv)}
        />
      </BottomBar>
      {editedLeagues.length > 0 && (
        <SeasonStartSheet
          title={editedLeagues.length === 1 ? editedLeagues[0].name : 'Every new league'}
          month={getStartMonth(editedLeagues[0])}
          onChange={month => gameImport.setSeasonStartMonth(editedLeagues, month)}
          onClose={() => setEditedLeagues([])}
        />
      )}
    </Screen>
  );
}
