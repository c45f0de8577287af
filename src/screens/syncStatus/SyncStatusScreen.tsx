import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useBottomClearance } from '@/hooks/useBottomClearance';
import { useSyncState } from '@/hooks/useSyncState';
import { spacing } from '@/theme';

import { FailedItemCard } from './FailedItemCard';
import { SyncNoticeCard } from './SyncNoticeCard';
import { SyncSummaryNote } from './SyncSummaryNote';

export function SyncStatusScreen(): ReactElement {
  const { failedItems, notices, retryItems } = useSyncState(state => state);
  const { runAction } = useAsyncAction();
  const bottomClearance = useBottomClearance();

  function requestRetry(items: { id: string }[]): void {
    runAction('Couldn’t retry', () => retryItems(items.map(item => item.id)));
  }

  const retryableItems = failedItems.filter(item => !item.isReverted);
  const retryAllAction = { label: 'Retry all', onPress: () => requestRetry(retryableItems) };

  return (
    <Screen>
      <FlashList
        data={failedItems}
        keyExtractor={item => item.id}
        renderItem={({ item }) => (
          <View style={styles.item}>
            <FailedItemCard item={item} onRetry={() => requestRetry([item])} />
          </View>
        )}
        ListHeaderComponent={
          <View style={styles.header}>
            {notices.map(notice => (
              <SyncNoticeCard key={notice.id} notice={notice} />
            ))}
            <SyncSummaryNote />
            {failedItems.length > 0 && (
              <Section
                title="Couldn’t sync"
                action={retryableItems.length > 1 ? retryAllAction : undefined}
              />
            )}
          </View>
        }
        contentContainerStyle={{ ...styles.content, paddingBottom: bottomClearance }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg },
  header: { gap: spacing.xl, paddingTop: spacing.lg, paddingBottom: spacing.md },
  item: { paddingBottom: spacing.md },
});
