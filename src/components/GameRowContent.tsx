import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Game } from '@/domain/records';
import type { LabeledGameSummary } from '@/hooks/useGameSummary';
import { spacing } from '@/theme';

import { AppText } from './AppText';
import { GameThumbnail } from './GameThumbnail';
import { ResultBadge } from './ResultBadge';
import { ScoreLines } from './ScoreLines';

interface GameRowContentProps {
  game: Game;
  summary: LabeledGameSummary;
}

/** Above this text scale the team names need the thumbnail's width. */
const MAX_THUMBNAIL_FONT_SCALE = 1.5;

export function GameRowContent({ game, summary }: GameRowContentProps): ReactElement {
  const { fontScale } = useWindowDimensions();

  return (
    <View style={styles.row}>
      {fontScale <= MAX_THUMBNAIL_FONT_SCALE && <GameThumbnail summary={summary} />}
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
