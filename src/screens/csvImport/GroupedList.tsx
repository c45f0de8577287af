import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListGroupItem } from '@/components/ListGroupItem';
import { spacing } from '@/theme';

interface GroupedListProps<Item> {
  items: readonly Item[];
  renderRow: (item: Item) => ReactElement;
  /** Scrolls with the list, above its rows. */
  children?: ReactNode;
}

/** A virtualized `ListGroup`. */
export function GroupedList<Item>({
  items,
  renderRow,
  children,
}: GroupedListProps<Item>): ReactElement {
  return (
    <FlashList
      data={items}
      contentContainerStyle={styles.content}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={children ? <View style={styles.header}>{children}</View> : null}
      renderItem={({ item, index }) => (
        <ListGroupItem isFirst={index === 0} isLast={index === items.length - 1}>
          {renderRow(item)}
        </ListGroupItem>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xl },
  header: { gap: spacing.xl, paddingTop: spacing.lg, paddingBottom: spacing.md },
});
