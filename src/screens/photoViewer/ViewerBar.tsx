import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '@/theme';

interface ViewerBarProps {
  edge: 'top' | 'bottom';
  children: ReactNode;
}

export function ViewerBar({ edge, children }: ViewerBarProps): ReactElement {
  const insets = useSafeAreaInsets();
  const padding = {
    paddingTop: spacing.sm + (edge === 'top' ? insets.top : spacing.xs),
    paddingBottom: spacing.sm + (edge === 'bottom' ? insets.bottom : 0),
    paddingHorizontal: spacing.sm + Math.max(insets.left, insets.right),
  };

  return <View style={[styles.bar, padding]}>{children}</View>;
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', backgroundColor: colors.viewerScrim },
});
