import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ScoreLines } from '@/components/ScoreLines';
import type { Game } from '@/domain/records';
import { useGameSummary } from '@/hooks/useGameSummary';

interface FeaturedGameProps {
  label: string;
  game: Game;
}

export function FeaturedGame({ label, game }: FeaturedGameProps): ReactElement {
  const summary = useGameSummary(game);

  return (
    <View
      accessible
      aria-label={`${label}: ${summary.scoreLine}, ${summary.dateAndVenueLabel}`}
      style={styles.game}>
      <AppText variant="overline" color="primary">
        {label}
      </AppText>
      <ScoreLines game={game} teamNames={summary} />
      <AppText variant="handwritingSmall" color="textSecondary" numberOfLines={2}>
        {summary.dateAndVenueLabel}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  game: { gap: 2 },
});
