import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TeamNames } from '@/domain/gameText';
import type { Game } from '@/domain/records';
import { fonts, spacing, textStyles } from '@/theme';

import { AppText } from './AppText';

interface ScoreLinesProps {
  game: Game;
  teamNames: TeamNames;
  variant?: 'bodyStrong' | 'handwritingSmall';
}

/** One line per team. The scores have their own column, so a long name never truncates them. */
export function ScoreLines({
  game,
  teamNames,
  variant = 'bodyStrong',
}: ScoreLinesProps): ReactElement {
  const { lineHeight } = textStyles[variant];

  return (
    <View style={styles.row}>
      <View style={styles.names}>
        <AppText variant={variant} numberOfLines={1}>
          {teamNames.homeName}
        </AppText>
        <AppText variant={variant} numberOfLines={1}>
          {teamNames.awayName}
        </AppText>
      </View>
      {game.homeScore !== null && game.awayScore !== null && (
        <AppText align="right" style={[styles.scores, { lineHeight }]}>
          {`${game.homeScore}\n${game.awayScore}`}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs },
  names: { flex: 1 },
  scores: { fontFamily: fonts.extraBold, fontSize: 17 },
});
