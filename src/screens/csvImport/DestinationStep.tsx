import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BottomBar } from '@/components/BottomBar';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { StatCard } from '@/components/StatCard';
import type { ParsedCsv } from '@/csv/parseGamesCsv';
import type { ImportPlan } from '@/csv/planImport';
import type { League } from '@/domain/records';
import { formatCount } from '@/domain/text';
import { spacing } from '@/theme';

import { CollectionSelect } from './CollectionSelect';
import { GroupedList } from './GroupedList';
import { LeagueSeasonRow } from './LeagueSeasonRow';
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
  const newGameCount = plan.newGames.length;

  function renderLeague({ name, seasonStartMonth }: League): ReactElement {
    return (
      <LeagueSeasonRow
        leagueName={name}
        month={choices.seasonStartMonths.get(name) ?? seasonStartMonth}
        onChange={month => gameImport.setSeasonStartMonth(name, month)}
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
        <View style={styles.counts}>
          <StatCard
            value={newGameCount.toLocaleString('en')}
            label={newGameCount === 1 ? 'New game' : 'New games'}
            tone="green"
            tilt="left"
            style={styles.count}
          />
          <StatCard
            value={plan.duplicateCount.toLocaleString('en')}
            label="Already in your journal"
            tilt="right"
            style={styles.count}
          />
        </View>
        <CollectionSelect
          value={choices.collectionId}
          onChange={collectionId => gameImport.planImport(parsedCsv, collectionId)}
        />
        {plan.newLeagues.length > 0 && (
          <Section
            title="When does each season start?"
            footnote="These leagues are new to your journal. Keep January for a season that fits in one calendar year."
          />
        )}
      </GroupedList>
      <BottomBar>
        <Button
          label={
            newGameCount > 0
              ? `Import ${formatCount(newGameCount, 'game')}`
              : 'Nothing new to import'
          }
          isBusy={gameImport.isRunning}
          isDisabled={newGameCount === 0}
          onPress={() => gameImport.importGames(parsedCsv)}
        />
      </BottomBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  counts: { flexDirection: 'row', gap: spacing.lg },
  count: { flex: 1 },
});
