import { useMemo, type ReactElement } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { Notice } from '@/components/Notice';
import { ScrollScreen } from '@/components/ScrollScreen';
import { SharePreview } from '@/components/SharePreview';
import { buildSeasonReview } from '@/domain/stats/buildSeasonReview';
import { useJournal } from '@/hooks/useJournal';
import { useToday } from '@/hooks/useToday';
import type { StackScreenProps } from '@/navigation/routes';

import { ReviewPage } from './ReviewPage';

export function SeasonReviewScreen({
  navigation,
  route,
}: StackScreenProps<'SeasonReview'>): ReactElement {
  const journal = useJournal(
    'activeGames',
    'attendance',
    'leagues',
    'photosByGameId',
    'profile',
    'teams',
    'venues',
  );
  const today = useToday();
  const review = useMemo(
    () => buildSeasonReview(journal, route.params, today),
    [journal, route.params, today],
  );

  if (!review) {
    return (
      <ScrollScreen>
        <EmptyState
          illustration="ticket"
          title={`No games in ${route.params.season}`}
          message="A season gets its page once you have been to one of its games."
          action={{ label: 'Back to Stats', onPress: () => navigation.goBack() }}
        />
      </ScrollScreen>
    );
  }

  const hasFavoritePhoto = review.photos.some(photo => photo.isFavorite);

  return (
    <SharePreview
      controls={
        !hasFavoritePhoto && (
          <Notice message="Mark this season’s best photos as favourites, and they go on the page." />
        )
      }>
      <ReviewPage review={review} />
    </SharePreview>
  );
}
