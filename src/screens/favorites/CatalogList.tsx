import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList, { type ReorderableListRenderItemInfo } from 'react-native-reorderable-list';

import type { Action } from '@/components/Action';
import { EmptyState } from '@/components/EmptyState';
import { ListGroupItem } from '@/components/ListGroupItem';
import { Section } from '@/components/Section';
import { getCatalogSections, searchCatalogSections } from '@/domain/catalog/catalogSections';
import type { CatalogKind, CatalogRecord } from '@/domain/records';
import { useBottomClearance } from '@/hooks/useBottomClearance';
import type { CatalogState } from '@/hooks/useCatalog';
import { spacing } from '@/theme';

import { CatalogRow } from './CatalogRow';
import { DRAG_DELAY_MS, DragHandle } from './DragHandle';
import { useFavoriteOrder } from './useFavoriteOrder';

interface CatalogListProps extends CatalogState {
  kind: CatalogKind;
  query: string;
  header: ReactElement;
}

interface SectionHeading {
  title: string;
  action?: Action;
}

type ListItem = SectionHeading | CatalogRecord;

/** The pan starts just after a handle's long press, so it never competes with a scroll or swipe. */
const PAN_DELAY_MS = DRAG_DELAY_MS + 20;

function isRecord(item: ListItem | undefined): item is CatalogRecord {
  return item !== undefined && 'id' in item;
}

export function CatalogList({
  kind,
  records,
  gameCounts,
  query,
  header,
}: CatalogListProps): ReactElement {
  const bottomClearance = useBottomClearance();
  const [isHiddenExpanded, setIsHiddenExpanded] = useState(false);
  const sections = useMemo(() => getCatalogSections(records), [records]);
  const order = useFavoriteOrder(kind, sections.favorites);
  const panGesture = useMemo(() => Gesture.Pan().activateAfterLongPress(PAN_DELAY_MS), []);
  const { favorites, others, hidden } = searchCatalogSections(
    { ...sections, favorites: order.favorites },
    query,
  );
  const canReorder = kind !== 'venue' && query.trim() === '' && favorites.length > 1;

  const items: ListItem[] = [];
  if (favorites.length > 0) {
    items.push({ title: 'Favourites' }, ...favorites);
  }
  if (others.length > 0) {
    items.push({ title: `${favorites.length > 0 ? 'Other' : 'All'} ${kind}s` }, ...others);
  }
  if (hidden.length > 0) {
    const action = {
      label: isHiddenExpanded ? 'Collapse' : `See ${hidden.length} hidden`,
      onPress: () => setIsHiddenExpanded(!isHiddenExpanded),
    };
    items.push({ title: 'Hidden', action }, ...(isHiddenExpanded ? hidden : []));
  }

  function renderItem({ item, index }: ReorderableListRenderItemInfo<ListItem>): ReactElement {
    if (!isRecord(item)) {
      return (
        <View style={styles.heading}>
          <Section {...item} />
        </View>
      );
    }
    const favoriteIndex = canReorder ? favorites.indexOf(item) : -1;
    return (
      <ListGroupItem isFirst={!isRecord(items[index - 1])} isLast={!isRecord(items[index + 1])}>
        <CatalogRow kind={kind} record={item} gameCount={gameCounts.get(item.id)}>
          {favoriteIndex !== -1 && (
            <DragHandle
              name={item.name}
              index={favoriteIndex}
              count={favorites.length}
              onMove={order.moveFavorite}
            />
          )}
        </CatalogRow>
      </ListGroupItem>
    );
  }

  return (
    <ReorderableList
      data={items}
      keyExtractor={item => (isRecord(item) ? item.id : item.title)}
      renderItem={renderItem}
      // The favourites' heading is at index 0.
      onReorder={({ from, to }) => order.moveFavorite(from - 1, Math.max(0, to - 1))}
      panGesture={panGesture}
      windowSize={5}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={header}
      ListEmptyComponent={
        <EmptyState
          illustration="search"
          title="Nothing matches"
          message="Try another spelling, or add it with the button above."
        />
      }
      contentContainerStyle={[styles.content, { paddingBottom: bottomClearance }]}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  heading: { paddingTop: spacing.xl, paddingBottom: spacing.sm },
});
