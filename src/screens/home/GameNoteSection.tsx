import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Section } from '@/components/Section';
import { Sheet } from '@/components/Sheet';
import type { StickyNoteProps } from '@/components/StickyNote';
import type { Game } from '@/domain/records';
import { spacing } from '@/theme';

import { GameNote } from './GameNote';

interface GameNoteSectionProps extends Pick<StickyNoteProps, 'tone'> {
  title: string;
  games: readonly Game[];
  getCaption: (game: Game) => string;
  onOpenGame: (gameId: string) => void;
}

/** The list header is not virtualized, so a section mounts at most this many games in it. */
const MAX_INLINE_GAME_COUNT = 2;

export function GameNoteSection({
  title,
  games,
  tone,
  getCaption,
  onOpenGame,
}: GameNoteSectionProps): ReactElement | null {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  if (games.length === 0) {
    return null;
  }

  function openGame(gameId: string): void {
    setIsSheetOpen(false);
    onOpenGame(gameId);
  }

  function renderNote(game: Game, key?: string): ReactElement {
    return (
      <GameNote key={key} game={game} caption={getCaption(game)} tone={tone} onPress={openGame} />
    );
  }

  const showAllAction = { label: `See all ${games.length}`, onPress: () => setIsSheetOpen(true) };

  return (
    <Section
      title={title}
      action={games.length > MAX_INLINE_GAME_COUNT ? showAllAction : undefined}>
      {games.slice(0, MAX_INLINE_GAME_COUNT).map(game => renderNote(game, game.id))}
      {isSheetOpen && (
        <Sheet title={title} isFullHeight onClose={() => setIsSheetOpen(false)}>
          <FlashList
            data={games}
            keyExtractor={game => game.id}
            renderItem={({ item }) => <View style={styles.sheetRow}>{renderNote(item)}</View>}
          />
        </Sheet>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  sheetRow: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
