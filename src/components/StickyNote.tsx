import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View, type ViewProps } from 'react-native';

import { colors, pressedStyle, radius, shadows, spacing, tilts, type Tilt } from '@/theme';

export interface StickyNoteProps extends ViewProps {
  tone?: 'yellow' | 'green';
  tilt?: Tilt;
  onPress?: () => void;
}

export function StickyNote({
  tone = 'yellow',
  tilt = 'none',
  onPress,
  style,
  ...viewProps
}: StickyNoteProps): ReactElement {
  const noteStyle = [styles.note, styles[tone], tilts[tilt], style];

  return onPress ? (
    <Pressable
      role="button"
      onPress={() => onPress()}
      style={({ pressed }) => [noteStyle, pressed && pressedStyle]}
      {...viewProps}
    />
  ) : (
    <View style={noteStyle} {...viewProps} />
  );
}

const styles = StyleSheet.create({
  note: {
    padding: spacing.lg,
    borderRadius: 3,
    borderBottomRightRadius: radius.lg,
    ...shadows.print,
  },
  yellow: { backgroundColor: colors.highlight },
  green: { backgroundColor: colors.primaryContainer },
});
