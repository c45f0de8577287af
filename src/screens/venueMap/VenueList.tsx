import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListGroupItem } from '@/components/ListGroupItem';
import { Section } from '@/components/Section';
import { getCoordinates } from '@/domain/map/venueLocation';
import type { VisitedVenue } from '@/domain/map/venueVisits';
import { useBottomClearance } from '@/hooks/useBottomClearance';
import { spacing } from '@/theme';

import { VenueRow, type VenueRowActions } from './VenueRow';

interface VenueListProps extends VenueRowActions {
  visitedVenues: readonly VisitedVenue[];
  header: ReactElement;
}

/** A string is a section's title. */
type ListItem = string | VisitedVenue;

function listItems(visitedVenues: readonly VisitedVenue[]): ListItem[] {
  const sections = [
    ['Not on the map yet', ...visitedVenues.filter(({ venue }) => !getCoordinates(venue))],
    ['On the map', ...visitedVenues.filter(({ venue }) => getCoordinates(venue))],
  ];
  return sections.filter(section => section.length > 1).flat();
}

/** Lists the venues without coordinates, then the pins, which a screen reader reaches here. */
export function VenueList({ visitedVenues, header, ...rowActions }: VenueListProps): ReactElement {
  const bottomClearance = useBottomClearance();
  const items = listItems(visitedVenues);

  return (
    <View style={styles.container}>
      <FlashList
        data={items}
        keyExtractor={item => (typeof item === 'string' ? item : item.venue.id)}
        getItemType={item => typeof item}
        renderItem={({ item, index }) =>
          typeof item === 'string' ? (
            <View style={styles.title}>
              <Section title={item} />
            </View>
          ) : (
            <ListGroupItem
              isFirst={typeof items[index - 1] !== 'object'}
              isLast={typeof items[index + 1] !== 'object'}>
              <VenueRow {...item} {...rowActions} />
            </ListGroupItem>
          )
        }
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={header}
        contentContainerStyle={{ ...styles.content, paddingBottom: bottomClearance }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  title: { paddingTop: spacing.lg, paddingBottom: spacing.sm },
});
