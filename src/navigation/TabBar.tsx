import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import BookOpen from 'lucide-react-native/icons/book-open';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import House from 'lucide-react-native/icons/house';
import Images from 'lucide-react-native/icons/images';
import Plus from 'lucide-react-native/icons/plus';
import Settings from 'lucide-react-native/icons/settings';
import { useContext, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { colors, radius, shadows, spacing } from '@/theme';

import { TabBarItem } from './TabBarItem';

const TAB_ICONS: Record<string, LucideIcon> = {
  Home: House,
  History: BookOpen,
  Gallery: Images,
  Stats: ChartColumn,
  Settings,
};

/**
 * The tabs and the floating "Log a game" button. The container encloses the button, which keeps it
 * inside its parent's touch bounds on Android and inside the height that screens clear.
 */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const setTabBarHeight = useContext(BottomTabBarHeightCallbackContext);

  function selectTab(index: number): void {
    const route = state.routes[index];
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (index !== state.index && !event.defaultPrevented) {
      navigation.navigate(route.name, route.params);
    }
  }

  return (
    <View
      onLayout={event => setTabBarHeight?.(event.nativeEvent.layout.height)}
      style={styles.container}>
      <Pressable
        role="button"
        aria-label="Log a game"
        onPress={() => navigation.navigate('GameEditor')}
        style={({ pressed }) => [styles.floatingButton, pressed && styles.floatingButtonPressed]}>
        <Plus size={28} strokeWidth={2.75} color={colors.onPrimary} />
      </Pressable>
      <View
        role="tablist"
        style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.sm) }]}>
        {state.routes.map((route, index) => (
          <TabBarItem
            key={route.key}
            label={route.name}
            icon={TAB_ICONS[route.name]}
            isSelected={index === state.index}
            onPress={() => selectTab(index)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    gap: spacing.md,
    pointerEvents: 'box-none',
  },
  floatingButton: {
    alignSelf: 'flex-end',
    alignItems: 'center',
    justifyContent: 'center',
    width: 58,
    height: 58,
    marginRight: spacing.lg,
    borderRadius: radius.full,
    backgroundColor: colors.primary,
    ...shadows.floating,
  },
  floatingButtonPressed: { backgroundColor: colors.onPrimaryContainer },
  bar: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
    backgroundColor: colors.surface,
    ...shadows.floating,
  },
});
