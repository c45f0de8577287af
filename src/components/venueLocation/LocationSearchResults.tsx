import { FlashList } from '@shopify/flash-list';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { loadTownIndex } from '@/assets/mapData';
import { formatCoordinates, type Coordinates } from '@/domain/map/coordinates';
import { getLocaleCountry } from '@/domain/map/countries';
import { parseCoordinates } from '@/domain/map/parseCoordinates';
import { searchTowns } from '@/domain/map/searchTowns';
import { KEY_PREFIX_LENGTH } from '@/domain/map/townIndex';
import type { Town } from '@/domain/map/towns';
import { useServices } from '@/hooks/useServices';
import { spacing } from '@/theme';

import { AppText } from '../AppText';
import { ListRow } from '../ListRow';
import { Notice } from '../Notice';

interface LocationSearchResultsProps {
  query: string;
  onSelectTown: (town: Town) => void;
  onSelectCoordinates: (coordinates: Coordinates) => void;
}

export function LocationSearchResults({
  query,
  onSelectTown,
  onSelectCoordinates,
}: LocationSearchResultsProps): ReactElement {
  const { locale } = useServices().device;
  const result = parseCoordinates(query);

  if (result) {
    return (
      <ScrollView keyboardShouldPersistTaps="handled">
        {'coordinates' in result ? (
          <ListRow
            icon={LocateFixed}
            title="Use these coordinates"
            subtitle={formatCoordinates(result.coordinates)}
            onPress={() => onSelectCoordinates(result.coordinates)}
          />
        ) : (
          <View style={styles.message}>
            <Notice tone="warning" message={result.errorMessage} />
          </View>
        )}
      </ScrollView>
    );
  }

  return (
    <FlashList
      // Each query starts at its best match.
      key={query}
      data={searchTowns(loadTownIndex(), query, getLocaleCountry(locale))}
      renderItem={({ item: town }) => (
        <ListRow
          icon={MapPin}
          title={town.label}
          subtitle={town.description}
          hasChevron={false}
          onPress={() => onSelectTown(town)}
        />
      )}

      keyboardShouldPersistTaps="handled"
      ListEmptyComponent={
        <AppText color="textSecondary" align="center" style={styles.message}>
          {query.length < KEY_PREFIX_LENGTH
            ? 'Keep typing the town’s name.'
            : 'No town matches. Try its English spelling or a larger town nearby, then tap the map.'}
        </AppText>
      }
    />
  );
}

const styles = StyleSheet.create({
  message: { padding: spacing.lg },
});
