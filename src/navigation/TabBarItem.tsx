import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { colors, pressedStyle, radius, spacing } from '@/theme';

interface TabBarItemProps {
  label: string;
  icon: LucideIcon;
  isSelected: boolean;
  onPress: () => void;
}

export function TabBarItem({
  label,
  icon: Icon,
  isSelected,
  onPress,
}: TabBarItemProps): ReactElement {
  const color = isSelected ? 'onPrimaryContainer' : 'textSecondary';

  return (
    <Pressable
      role="tab"
      aria-label={label}
      aria-selected={isSelected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={onPress}
      style={({ pressed }) => [styles.tab, pressed && pressedStyle]}>
      <View collapsable={false} style={[styles.indicator, isSelected && styles.selectedIndicator]}>
        <Icon size={22} color={colors[color]} />
      </View>
      <AppText
        variant="label"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
        style={styles.label}>
        {label}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  tab: { flex: 1, alignItems: 'center', paddingTop: spacing.sm },
  indicator: {
    width: 52,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
  selectedIndicator: { backgroundColor: colors.primaryContainer },
  label: { fontSize: 12 },
});
