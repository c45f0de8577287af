import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { StatCard } from '@/components/StatCard';
import { Ticket } from '@/components/Ticket';
import type { SeasonReview } from '@/domain/stats/buildSeasonReview';
import { formatNumber } from '@/domain/text';
import { spacing } from '@/theme';

import { FeaturedGame } from './FeaturedGame';
import { NewVenuesNote } from './NewVenuesNote';
import { PhotoCollage } from './PhotoCollage';
import { ReviewRecord } from './ReviewRecord';

interface ReviewPageProps {
  review: SeasonReview;
}

/** The picture that is shared. */
export function ReviewPage({ review }: ReviewPageProps): ReactElement {
  const { season, gameCount, latestGame, teamRecords, newVenues, biggestWin, photos } = review;
  const featuredGame = biggestWin ?? latestGame;

  return (
    <>
      <View style={styles.header}>
        <View accessible role="heading">
          <AppText variant="handwritingLarge" color="highlight">
            My season
          </AppText>
          <AppText variant="display" color="onPrimary">
            {season}
          </AppText>
        </View>
        <StatCard
          value={formatNumber(gameCount)}
          label={gameCount === 1 ? 'Game' : 'Games'}
          style={styles.gameCount}
        />
      </View>
      <PhotoCollage photos={photos} fallbackGame={featuredGame} />
      <Ticket
        stub={
          <FeaturedGame label={biggestWin ? 'Biggest win' : 'Latest game'} game={featuredGame} />
        }>
        {teamRecords.map(({ team, record }) => (
          <ReviewRecord key={team.id} team={team} record={record} />
        ))}
      </Ticket>
      {newVenues.length > 0 && <NewVenuesNote venues={newVenues} />}
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  gameCount: {
    alignItems: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    transform: [{ rotate: '4deg' }],
  },
});
