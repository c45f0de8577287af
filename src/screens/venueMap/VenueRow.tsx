import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { describeCatalogRecord } from '@/domain/catalog/catalogText';
import { getCoordinates } from '@/domain/map/venueLocation';
import type { Venue } from '@/domain/records';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';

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
  const isNarrow = useIsNarrowLayout();
  const addPinLabel = `Add pin for ${venue.name}`;
  const addPin = (): void => onEditLocation(venue);
  const addPinButton = isNarrow ? (
    <IconButton icon={MapPinPlus} label={addPinLabel} color="primary" onPress={addPin} />
  ) : (
    <Button variant="text" label="Add pin" accessibilityLabel={addPinLabel} onPress={addPin} />
  );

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
          addPinButton
        )
      }
    />
  );
}
