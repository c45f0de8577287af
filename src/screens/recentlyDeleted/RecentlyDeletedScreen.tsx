import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { ScrollScreen } from '@/components/ScrollScreen';
import { countDaysLeft, listRecoverableGames, RETENTION_DAY_COUNT } from '@/domain/deletion';
import { useBottomClearance } from '@/hooks/useBottomClearance';
import { useJournal } from '@/hooks/useJournal';
import { useServices } from '@/hooks/useServices';
import { useToday } from '@/hooks/useToday';
import { spacing } from '@/theme';

import { DeletedGameCard } from './DeletedGameCard';

const RETENTION_MESSAGE = `Games you delete on this phone stay here, with their photos, for ${RETENTION_DAY_COUNT} days.`;

export function RecentlyDeletedScreen(): ReactElement {
  const journal = useJournal('games', 'profile', 'syncQueue');
  const today = useToday();
  const time = useServices().clock.getTime();
  const bottomClearance = useBottomClearance();
  const games = listRecoverableGames(journal, time);

  if (games.length === 0) {
    return (
      <ScrollScreen>
        <EmptyState illustration="box" title="No deleted games" message={RETENTION_MESSAGE} />
      </ScrollScreen>
    );
  }

  return (
    <Screen>
      <FlashList
        data={games}
        extraData={today}
        keyExtractor={game => game.id}
        renderItem={({ item: game }) => (
          <DeletedGameCard
            key={game.id}
            game={game}
            remainingDayCount={countDaysLeft(game.deletedAt, time)}
          />
        )}
        ListHeaderComponent={<AppText color="textSecondary">{RETENTION_MESSAGE}</AppText>}
        contentContainerStyle={{ ...styles.content, paddingBottom: bottomClearance }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
