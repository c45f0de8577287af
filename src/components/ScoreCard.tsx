import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { GameResult } from '@/domain/results';
import { spacing } from '@/theme';

import { AppText } from './AppText';
import { ResultBadge } from './ResultBadge';
import { TeamScoreRow } from './TeamScoreRow';
import { Ticket } from './Ticket';

interface ScoreCardProps {
  homeName: string;
  awayName: string;
  homeScore: number | null;
  awayScore: number | null;
  /** A handwritten line under the score, such as a shoot-out. */
  scoreNote?: string | null;
  heading?: string;
  result?: GameResult | null;
  /** The fields printed on the stub. */
  details: readonly { label: string; value: string }[];
}

/** A ticket with the teams and score above its perforation and `details` below. */
export function ScoreCard({
  homeName,
  awayName,
  homeScore,
  awayScore,
  scoreNote,
  heading = 'Game day',
  result,
  details,
}: ScoreCardProps): ReactElement {
  const stub = (
    <View style={styles.details}>
      {details.map(({ label, value }) => (
        <View key={label} accessible style={styles.detail}>
          <AppText variant="overline" color="textSecondary">
            {label}
          </AppText>
          <AppText variant="bodyStrong">{value}</AppText>
        </View>
      ))}
    </View>
  );

  return (
    <Ticket stub={stub}>
      <View style={styles.header}>
        <AppText variant="overline" color="primary" style={styles.heading}>
          {heading}
        </AppText>
        {result && <ResultBadge result={result} />}
      </View>
      <TeamScoreRow name={homeName} score={homeScore} />
      <TeamScoreRow name={awayName} score={awayScore} />
      {scoreNote ? (
        <AppText variant="handwriting" color="textSecondary" align="right">
          {scoreNote}
        </AppText>
      ) : null}
    </Ticket>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  heading: { flex: 1, minWidth: 0 },
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xl, rowGap: spacing.md },
  detail: { flexGrow: 1, flexShrink: 1 },
});
