import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import { spacing } from '@/theme';

import { AppText } from './AppText';
import { TeamAvatar } from './TeamAvatar';

interface TeamScoreRowProps {
  name: string;
  score: number | null;
  isCompact?: boolean;
}

/** One side of a score line: avatar, team name and score. */
export function TeamScoreRow({ name, score, isCompact = false }: TeamScoreRowProps): ReactElement {
  const isNarrow = useIsNarrowLayout();

  return (
    <View accessible aria-label={score === null ? name : `${name} ${score}`} style={styles.row}>
      {!isNarrow && <TeamAvatar name={name} size={isCompact ? 30 : 40} />}
      <AppText variant="heading" numberOfLines={isCompact ? 2 : undefined} style={styles.name}>
        {name}
      </AppText>
      {score !== null && <AppText variant={isCompact ? 'title' : 'largeTitle'}>{score}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  name: { flex: 1, minWidth: 0 },
});
