import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import type { Game } from '@/domain/records';
import { useGameSummary } from '@/hooks/useGameSummary';
import { spacing, type Tilt } from '@/theme';

import { AppText } from './AppText';
import { GamePicture } from './GamePicture';
import { PhotoCard } from './PhotoCard';
import { ResultBadge } from './ResultBadge';
import { ScoreLines } from './ScoreLines';

interface GameCardProps {
  game: Game;
  tilt?: Tilt;
  onPress: (gameId: string) => void;
  style?: StyleProp<ViewStyle>;
}

const BADGE_SIZE = 24;

export function GameCard({ game, tilt, onPress, style }: GameCardProps): ReactElement {
  const summary = useGameSummary(game);

  return (
    <PhotoCard
      tilt={tilt}
      accessibilityLabel={summary.accessibilityLabel}
      onPress={() => onPress(game.id)}
      style={style}
      footer={
        <>
          <ScoreLines game={game} teamNames={summary} variant="handwritingSmall" />
          <AppText variant="caption" color="textSecondary" style={styles.date}>
            {summary.dateLabel}
          </AppText>
          {summary.result && (
            <ResultBadge result={summary.result} size={BADGE_SIZE} style={styles.badge} />
          )}
        </>
      }>
      <GamePicture summary={summary} size="thumbnail" />
    </PhotoCard>
  );
}

const styles = StyleSheet.create({
  date: { marginVertical: 2, marginRight: BADGE_SIZE },
  badge: { position: 'absolute', right: spacing.sm, bottom: spacing.sm },
});
