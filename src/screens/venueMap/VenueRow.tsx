import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { describeCatalogRecord } from '@/domain/catalog/catalogText';
import { getCoordinates } from '@/domain/map/venueLocation';
import type { Venue } from '@/domain/records';

export interface VenueRowActions {
  onOpenHistory: (venue: Venue) => void;
  onSelect: (venue: Venue) => void;
  onEditLocation: (venue: Venue) => void;
}

interface VenueRowProps extends VenueRowActions {
  venue: Venue;
  gameCount: number;
}

export function VenueRow({
  venue,
  gameCount,
  onOpenHistory,
  onSelect,
  onEditLocation,
}: VenueRowProps): ReactElement {
  return (
    <ListRow
      title={venue.name}
      subtitle={describeCatalogRecord(venue, gameCount)}
      onPress={() => onOpenHistory(venue)}
      trailing={
        getCoordinates(venue) ? (
          <IconButton
            icon={MapPin}
            label={`Show ${venue.name} on the map`}
            color="primary"
            onPress={() => onSelect(venue)}
          />
        ) : (
          <Button
            variant="text"
            label="Add pin"
            accessibilityLabel={`Add pin for ${venue.name}`}
            onPress={() => onEditLocation(venue)}
          />
        )
      }
    />
  );
}
