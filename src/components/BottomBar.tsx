import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '@/theme';

type BottomBarProps = Pick<ViewProps, 'children' | 'onLayout'>;

/** Holds a screen's main buttons above the home indicator or the keyboard. */
export function BottomBar({ children, onLayout }: BottomBarProps): ReactElement {
  const insets = useSafeAreaInsets();

  return (
    <KeyboardStickyView offset={{ opened: insets.bottom }}>
      <View onLayout={onLayout} style={[styles.bar, { paddingBottom: insets.bottom + spacing.md }]}>
        {children}
      </View>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  bar: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
});
