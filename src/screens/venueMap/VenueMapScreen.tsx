import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { MapView } from '@/components/MapView';
import { Screen } from '@/components/Screen';
import { ScrollScreen } from '@/components/ScrollScreen';
import { VenueLocationSheet } from '@/components/venueLocation/VenueLocationSheet';
import type { VenueLocation } from '@/domain/catalogRecords';
import { filterGames, type GameFilter } from '@/domain/filterGames';
import type { Coordinates } from '@/domain/map/coordinates';
import { getCoordinates } from '@/domain/map/venueLocation';
import { createMapPins, listVisitedVenues } from '@/domain/map/venueVisits';
import type { Venue } from '@/domain/records';
import { useJournal } from '@/hooks/useJournal';
import { useStores } from '@/hooks/useStores';
import { useToday } from '@/hooks/useToday';
import type { StackScreenProps } from '@/navigation/routes';
import { spacing } from '@/theme';

import { MapSummary } from './MapSummary';
import { VenueCard } from './VenueCard';
import { VenueList } from './VenueList';

export function VenueMapScreen({ navigation, route }: StackScreenProps<'VenueMap'>): ReactElement {
  const journal = useJournal('activeGames', 'attendance', 'leagues', 'profile', 'venues');
  const today = useToday();
  const { catalogActions } = useStores();
  const [selectedVenueId, setSelectedVenueId] = useState<string | null>(null);
  const [center, setCenter] = useState<Coordinates | null>(null);
  const [editedVenue, setEditedVenue] = useState<Venue | null>(null);
  const filter = useMemo(
    (): GameFilter => ({ ...route.params, isAttendedOnly: true }),
    [route.params],
  );
  const visitedVenues = useMemo(
    () => listVisitedVenues(journal.venues, filterGames(journal, filter, today)),
    [filter, journal, today],
  );
  const pins = useMemo(() => createMapPins(visitedVenues), [visitedVenues]);
  const selection = visitedVenues.find(({ venue }) => venue.id === selectedVenueId);

  function openHistory(venue: Venue): void {
    const params = { filter: { ...filter, venueId: venue.id } };
    navigation.navigate('Tabs', { screen: 'History', params }, { pop: true });
  }

  function showVenue(venue: Venue): void {
    setSelectedVenueId(venue.id);
    setCenter(getCoordinates(venue));
  }

  async function saveLocation(venue: Venue, location: VenueLocation): Promise<void> {
    await catalogActions.updateRecord('venue', venue.id, location);
    showVenue({ ...venue, ...location });
  }

  if (visitedVenues.length === 0) {
    return (
      <ScrollScreen>
        <EmptyState
          illustration="map"
          title="No venues yet"
          message="Add the venue to a game you went to, and it gets a pin on your map."
          action={{ label: 'Log a game', onPress: () => navigation.navigate('GameEditor') }}
        />
      </ScrollScreen>
    );
  }

  return (
    <Screen>
      <MapView
        accessibilityLabel="Map of visited venues"
        pins={pins}
        selectedPinId={selectedVenueId}
        center={center}
        onPinPress={setSelectedVenueId}
        onMapPress={() => setSelectedVenueId(null)}
        style={styles.map}
      />
      <VenueList
        // A new selection restarts the list at its top, where the card is.
        key={selectedVenueId}
        visitedVenues={visitedVenues}
        header={
          selection ? (
            <VenueCard {...selection} onOpenHistory={openHistory} onEditLocation={setEditedVenue} />
          ) : (
            <MapSummary filter={filter} pinCount={pins.length} />
          )
        }
        onOpenHistory={openHistory}
        onSelect={showVenue}
        onEditLocation={setEditedVenue}
      />
      {editedVenue && (
        <VenueLocationSheet
          venueName={editedVenue.name}
          location={editedVenue}
          onSubmit={location => saveLocation(editedVenue, location)}
          onClose={() => setEditedVenue(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1.3, marginHorizontal: spacing.lg },
});
