import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { GameRowContent } from '@/components/GameRowContent';
import { StickyNote, type StickyNoteProps } from '@/components/StickyNote';
import type { Game } from '@/domain/records';
import { useGameSummary } from '@/hooks/useGameSummary';
import { spacing } from '@/theme';

interface GameNoteProps extends Pick<StickyNoteProps, 'tone'> {
  game: Game;
  caption: string;
  onPress: (gameId: string) => void;
}

export function GameNote({ game, caption, tone, onPress }: GameNoteProps): ReactElement {
  const summary = useGameSummary(game);

  return (
    <StickyNote
      tone={tone}
      aria-label={`${caption}: ${summary.accessibilityLabel}`}
      onPress={() => onPress(game.id)}
      style={styles.note}>
      <AppText variant="handwriting">{caption}</AppText>
      <GameRowContent game={game} summary={summary} />
    </StickyNote>
  );
}

const styles = StyleSheet.create({
  note: { gap: spacing.xs, padding: spacing.md, paddingTop: spacing.sm },
});
