import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { colors, radius, spacing } from '@/theme';

interface ResultHeadingProps {
  title: string;
  message: string;
}

export function ResultHeading({ title, message }: ResultHeadingProps): ReactElement {
  return (
    <View aria-live="polite" style={styles.heading}>
      <View aria-hidden style={styles.badge}>
        <Check size={32} strokeWidth={3} color={colors.onPrimary} />
      </View>
      <AppText role="heading" variant="title" align="center">
        {title}
      </AppText>
      <AppText color="textSecondary" align="center">
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: spacing.sm },
  badge: { padding: spacing.md, borderRadius: radius.full, backgroundColor: colors.primary },
});
