import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { colors, radius, spacing, type ColorName } from '@/theme';

export interface StatusTagProps {
  label: string;
  icon: LucideIcon;
  background?: ColorName;
}

export function StatusTag({
  label,
  icon: Icon,
  background = 'surfaceMuted',
}: StatusTagProps): ReactElement {
  return (
    <View style={[styles.tag, { backgroundColor: colors[background] }]}>
      <Icon size={14} color={colors.text} />
      <AppText variant="caption" numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radius.sm,
  },
  label: { flexShrink: 1 },
});
