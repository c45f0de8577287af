import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { VenueLocation } from '@/domain/catalogRecords';
import { formatCoordinates } from '@/domain/map/coordinates';
import { formatCityAndCountry, getCoordinates } from '@/domain/map/venueLocation';

import { AppText } from '../AppText';

export function LocationSummary({ location }: { location: VenueLocation }): ReactElement {
  const coordinates = getCoordinates(location);

  return (
    <View aria-live="polite">
      <AppText variant="bodyStrong" align="center" numberOfLines={2}>
        {coordinates ? formatCityAndCountry(location) || 'No town nearby' : 'Where is it?'}
      </AppText>
      <AppText variant="caption" color="textSecondary" align="center" numberOfLines={2}>
        {coordinates
          ? `${formatCoordinates(coordinates)} · Tap to adjust`
          : 'Search above, or tap the map.'}
      </AppText>
    </View>
  );
}
