import { useMemo, useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { loadTownIndex } from '@/assets/mapData';
import type { VenueLocation } from '@/domain/catalogRecords';
import type { Coordinates } from '@/domain/map/coordinates';
import { findTownAt } from '@/domain/map/findTownAt';
import type { MapPin } from '@/domain/map/mapMessages';
import {
  getCoordinates,
  getTownLocation,
  moveLocation,
  pickLocation,
} from '@/domain/map/venueLocation';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { colors, spacing } from '@/theme';

import { Button } from '../Button';
import { MapView } from '../MapView';
import { SearchField } from '../SearchField';
import { Sheet } from '../Sheet';
import { LocationSearchResults } from './LocationSearchResults';
import { LocationSummary } from './LocationSummary';

interface VenueLocationSheetProps {
  venueName: string;
  location: VenueLocation;
  /** The sheet closes if this resolves, and stays open with an error dialog if it rejects. */
  onSubmit: (location: VenueLocation) => void | Promise<void>;
  onClose: () => void;
}

const PIN_ID = 'venue';

/** Chooses a venue's location by town, by a tap on the map or by coordinates. It stores nothing. */
export function VenueLocationSheet({
  venueName,
  location: initialLocation,
  onSubmit,
  onClose,
}: VenueLocationSheetProps): ReactElement {
  const { isRunning, runAction } = useAsyncAction();
  const [query, setQuery] = useState(
    getCoordinates(initialLocation) ? '' : (initialLocation.city ?? ''),
  );
  const [baseLocation, setBaseLocation] = useState(pickLocation(initialLocation));
  const [location, setLocation] = useState(baseLocation);
  const [center, setCenter] = useState<Coordinates | null>(null);
  const pins = useMemo((): MapPin[] => {
    const coordinates = getCoordinates(location);
    return coordinates ? [{ id: PIN_ID, isFavorite: false, ...coordinates }] : [];
  }, [location]);
  const isSearching = query.trim() !== '';

  /** Starts from `baseLocation`, so a city inferred from one tap does not outlast the next. */
  function getLocationAt(coordinates: Coordinates): VenueLocation {
    return moveLocation(baseLocation, coordinates, findTownAt(loadTownIndex(), coordinates));
  }

  function showSearchResult(result: VenueLocation): void {
    Keyboard.dismiss();
    setQuery('');
    setBaseLocation(result);
    setLocation(result);
    setCenter(getCoordinates(result));
  }

  function submitLocation(): void {
    runAction('Couldn’t save the location', async () => {
      await onSubmit(location);
      onClose();
    });
  }

  return (
    <Sheet
      title={venueName}
      onClose={onClose}
      isFullHeight
      footer={
        !isSearching && (
          <Button
            label="Save location"
            isDisabled={pins.length === 0}
            isBusy={isRunning}
            onPress={submitLocation}
          />
        )
      }>
      <View style={styles.search}>
        <SearchField
          label="Town or coordinates"
          value={query}
          onChangeText={setQuery}
          autoCapitalize="words"
        />
      </View>
      <View style={styles.body}>
        {/* The map stays mounted under the results, which saves reloading its page. */}
        <View aria-hidden={isSearching} style={styles.mapSection}>
          <MapView
            accessibilityLabel={`Map for placing ${venueName}`}
            pins={pins}
            selectedPinId={PIN_ID}
            center={center}
            onMapPress={coordinates => setLocation(getLocationAt(coordinates))}
          />
          <LocationSummary location={location} />
        </View>
        {isSearching && (
          <View style={styles.results}>
            <LocationSearchResults
              query={query.trim()}
              onSelectTown={town => showSearchResult(getTownLocation(town))}
              onSelectCoordinates={coordinates => showSearchResult(getLocationAt(coordinates))}
            />
          </View>
        )}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  body: { flex: 1 },
  mapSection: {
    flex: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  results: { position: 'absolute', inset: 0, backgroundColor: colors.background },
});
