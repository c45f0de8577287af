import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';

interface RecordDetailProps {
  label: string;
  /** What a screen reader says in place of `children`. */
  description: string;
  children: ReactNode;
}

export function RecordDetail({ label, description, children }: RecordDetailProps): ReactElement {
  return (
    <View accessible role="img" aria-label={`${label}: ${description}`} style={styles.detail}>
      <AppText variant="overline" color="textSecondary">
        {label}
      </AppText>
      <View style={styles.value}>
        {typeof children === 'string' ? (
          <AppText variant="bodyStrong">{children}</AppText>
        ) : (
          children
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  detail: { width: '50%', gap: 2 },
  value: { flexDirection: 'row', flexWrap: 'wrap', gap: 2 },
});
