import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import type { Game } from '@/domain/records';
import { useGameSummary } from '@/hooks/useGameSummary';
import { colors, radius, spacing } from '@/theme';

import { GameRowContent } from './GameRowContent';

interface GameRowProps {
  game: Game;
  onPress: (gameId: string) => void;
}

export function GameRow({ game, onPress }: GameRowProps): ReactElement {
  const summary = useGameSummary(game);

  return (
    <Pressable
      role="button"
      aria-label={summary.accessibilityLabel}
      onPress={() => onPress(game.id)}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}>
      <GameRowContent game={game} summary={summary} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.md,
    backgroundColor: colors.surface,
  },
  pressed: { backgroundColor: colors.surfaceMuted },
});
