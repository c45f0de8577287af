import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import type { Game } from '@/domain/records';
import { formatDaysUntil } from '@/domain/relativeDates';
import { useGameSummary } from '@/hooks/useGameSummary';
import { useToday } from '@/hooks/useToday';
import { colors, radius, spacing } from '@/theme';

import { AppText } from './AppText';
import { GameRowContent } from './GameRowContent';

interface GameRowProps {
  game: Game;
  onPress: (gameId: string) => void;
}

export function GameRow({ game, onPress }: GameRowProps): ReactElement {
  const summary = useGameSummary(game);
  const today = useToday();
  const countdown = game.date > today ? formatDaysUntil(game.date, today) : undefined;

  return (
    <Pressable
      role="button"
      aria-label={summary.accessibilityLabel}
      accessibilityHint={countdown}
      onPress={() => onPress(game.id)}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}>
      {countdown && (
        <AppText variant="handwriting" color="primary">
          {countdown}
        </AppText>
      )}
      <GameRowContent game={game} summary={summary} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    gap: spacing.xs,
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.md,
    backgroundColor: colors.surface,
  },
  pressed: { backgroundColor: colors.surfaceMuted },
});
