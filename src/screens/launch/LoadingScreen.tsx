import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Skeleton } from '@/components/Skeleton';
import { colors, spacing } from '@/theme';

/** The outline of Home. It has no text, since it is also shown while the fonts load. */
export function LoadingScreen(): ReactElement {
  return (
    <SafeAreaView
      accessible
      role="progressbar"
      accessibilityLabel="Opening your journal"
      style={styles.screen}>
      <Skeleton style={styles.title} />
      <Skeleton style={styles.photo} />
      <Skeleton style={styles.ticket} />
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, gap: spacing.xl, padding: spacing.lg, backgroundColor: colors.background },
  title: { width: '55%', height: 36 },
  photo: { aspectRatio: 1 },
  ticket: { height: 120 },
});
