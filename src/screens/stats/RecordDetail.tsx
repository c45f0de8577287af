import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import { spacing } from '@/theme';

interface RecordDetailProps {
  label: string;
  /** What a screen reader says in place of `children`. */
  description: string;
  children: ReactNode;
}

export function RecordDetail({ label, description, children }: RecordDetailProps): ReactElement {
  const isNarrow = useIsNarrowLayout();

  return (
    <View
      accessible
      role="img"
      aria-label={`${label}: ${description}`}
      style={[styles.detail, isNarrow && styles.fullWidth]}>
      <AppText variant="overline" color="textSecondary">
        {label}
      </AppText>
      <View style={styles.value}>
        {typeof children === 'string' ? (
          <AppText variant="bodyStrong" style={styles.text}>
            {children}
          </AppText>
        ) : (
          children
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  detail: { width: '50%', gap: 2 },
  fullWidth: { width: '100%' },
  value: { flexDirection: 'row', flexWrap: 'wrap', gap: 2 },
  text: { paddingRight: spacing.sm },
});
