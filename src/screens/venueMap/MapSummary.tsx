import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import type { GameFilter } from '@/domain/filterGames';
import { formatCount } from '@/domain/text';
import { useJournal } from '@/hooks/useJournal';

interface MapSummaryProps {
  filter: GameFilter;
  pinCount: number;
}

export function MapSummary({ filter, pinCount }: MapSummaryProps): ReactElement {
  const { collections } = useJournal('collections');
  const { season, collectionId } = filter;
  const scope = [season && `${season} season`, collectionId && collections.get(collectionId)?.name]
    .filter(Boolean)
    .join(' · ');

  return (
    <View>
      <AppText variant="handwriting" color="textSecondary" align="center">
        {pinCount === 0 ? 'No pins yet' : `${formatCount(pinCount, 'pin')} and counting`}
      </AppText>
      {scope !== '' && (
        <AppText variant="caption" color="textSecondary" align="center">
          {scope}
        </AppText>
      )}
    </View>
  );
}
