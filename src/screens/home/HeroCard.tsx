import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { GamePicture } from '@/components/GamePicture';
import { PhotoCard } from '@/components/PhotoCard';
import { ResultBadge } from '@/components/ResultBadge';
import { TeamScoreRow } from '@/components/TeamScoreRow';
import type { Game } from '@/domain/records';
import { normalizeWhitespace } from '@/domain/text';
import { useGameSummary } from '@/hooks/useGameSummary';
import { colors, spacing } from '@/theme';

interface HeroCardProps {
  game: Game;
  onPress: (gameId: string) => void;
}

export function HeroCard({ game, onPress }: HeroCardProps): ReactElement {
  const summary = useGameSummary(game);

  return (
    <PhotoCard
      size="large"
      aspectRatio={4 / 3}
      caption={normalizeWhitespace(game.notes)}
      accessibilityLabel={`Latest game: ${summary.accessibilityLabel}`}
      onPress={() => onPress(game.id)}
      footer={
        <>
          <TeamScoreRow name={summary.homeName} score={game.homeScore} isCompact />
          <TeamScoreRow name={summary.awayName} score={game.awayScore} isCompact />
          <View style={styles.details}>
            <AppText
              variant="caption"
              color="textSecondary"
              numberOfLines={2}
              style={styles.detailsText}>
              {summary.dateAndVenueLabel}
            </AppText>
            {summary.result && <ResultBadge result={summary.result} />}
          </View>
        </>
      }>
      <GamePicture summary={summary} size="full" />
      <AppText variant="overline" style={styles.tag}>
        Latest game
      </AppText>
    </PhotoCard>
  );
}

const styles = StyleSheet.create({
  tag: {
    position: 'absolute',
    left: 0,
    bottom: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    backgroundColor: colors.highlight,
  },
  details: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  detailsText: { flex: 1 },
});
