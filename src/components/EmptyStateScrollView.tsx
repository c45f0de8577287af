import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useBottomClearance } from '@/hooks/useBottomClearance';

/** Centres an `EmptyState` in the remaining height of a `Screen`, and scrolls if it is taller. */
export function EmptyStateScrollView({ children }: PropsWithChildren): ReactElement {
  const bottomClearance = useBottomClearance();

  return (
    <ScrollView contentContainerStyle={[styles.content, { paddingBottom: bottomClearance }]}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
