import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { StickyNote } from '@/components/StickyNote';
import { Tape } from '@/components/Tape';
import { formatCityAndCountry } from '@/domain/map/venueLocation';
import type { VisitedVenue } from '@/domain/map/venueVisits';
import type { Venue } from '@/domain/records';
import { formatCount } from '@/domain/text';
import { useDateFormat } from '@/hooks/useDateFormat';
import { spacing } from '@/theme';

interface VenueCardProps extends VisitedVenue {
  onOpenHistory: (venue: Venue) => void;
  onEditLocation: (venue: Venue) => void;
}

export function VenueCard({
  venue,
  gameCount,
  latestDate,
  onOpenHistory,
  onEditLocation,
}: VenueCardProps): ReactElement {
  const { formatDate } = useDateFormat();
  const cityAndCountry = formatCityAndCountry(venue);

  return (
    <StickyNote style={styles.card}>
      <Tape />
      <View style={styles.header}>
        <View style={styles.text}>
          <AppText role="heading" variant="heading">
            {venue.name}
          </AppText>
          {cityAndCountry !== '' && (
            <AppText variant="caption" color="textSecondary">
              {cityAndCountry}
            </AppText>
          )}
          <AppText variant="handwriting">Last here {formatDate(latestDate)}</AppText>
        </View>
        <IconButton icon={Pencil} label="Move this pin" onPress={() => onEditLocation(venue)} />
      </View>
      <Button
        label={`See ${formatCount(gameCount, 'game')}`}
        onPress={() => onOpenHistory(venue)}
      />
    </StickyNote>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, marginTop: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'flex-start' },
  text: { flex: 1 },
});
