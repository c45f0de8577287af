import { useNavigation } from '@react-navigation/native';
import BookImage from 'lucide-react-native/icons/book-image';
import { useState, type ReactElement } from 'react';

import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { OptionSheet } from '@/components/OptionSheet';
import { Section } from '@/components/Section';

import { useSeasonOptions } from './useSeasonOptions';

interface SeasonReviewSectionProps {
  seasons: readonly string[];
  collectionId: string | undefined;
}

export function SeasonReviewSection({
  seasons,
  collectionId,
}: SeasonReviewSectionProps): ReactElement {
  const navigation = useNavigation();
  const listSeasonOptions = useSeasonOptions(collectionId);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function openReview(season: string): void {
    setIsSheetOpen(false);
    navigation.navigate('SeasonReview', { season, collectionId });
  }

  return (
    <Section
      title="Season reviews"
      action={{ label: 'All seasons', onPress: () => setIsSheetOpen(true) }}>
      <ListGroup>
        {seasons.map(season => (
          <ListRow
            key={season}
            icon={BookImage}
            title={`${season} in review`}
            onPress={() => openReview(season)}
          />
        ))}
      </ListGroup>
      {isSheetOpen && (
        <OptionSheet
          title="Season reviews"
          options={listSeasonOptions()}
          onSelect={openReview}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Section>
  );
}
