import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Game } from '@/domain/records';
import type { LabeledGameSummary } from '@/hooks/useGameSummary';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import { spacing } from '@/theme';

import { AppText } from './AppText';
import { GameThumbnail } from './GameThumbnail';
import { ResultBadge } from './ResultBadge';
import { ScoreLines } from './ScoreLines';

interface GameRowContentProps {
  game: Game;
  summary: LabeledGameSummary;
}

export function GameRowContent({ game, summary }: GameRowContentProps): ReactElement {
  const isNarrow = useIsNarrowLayout();

  return (
    <View style={styles.row}>
      {!isNarrow && <GameThumbnail summary={summary} />}
      <View style={styles.text}>
        <ScoreLines game={game} teamNames={summary} />
        <AppText variant="caption" color="textSecondary" numberOfLines={1}>
          {summary.dateAndVenueLabel}
        </AppText>
      </View>
      {summary.result && <ResultBadge result={summary.result} size={26} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: 1 },
});
