import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, MIN_TOUCH_SIZE, spacing } from '@/theme';

import { AppText } from './AppText';
import { SyncBanner } from './SyncBanner';

export interface ScreenProps {
  /** The large title of a tab screen. A stack screen has the navigator's header instead. */
  title?: string;
  headerAction?: ReactNode;
  children: ReactNode;
}

export function Screen({ title, headerAction, children }: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  const hasTitle = title !== undefined;

  return (
    <View
      style={[
        styles.screen,
        { paddingLeft: insets.left, paddingRight: insets.right },
        hasTitle && { paddingTop: insets.top },
      ]}>
      {hasTitle && (
        <View style={styles.header}>
          <AppText role="heading" variant="largeTitle" style={styles.title}>
            {title}
          </AppText>
          {headerAction}
        </View>
      )}
      {hasTitle && isTab && <SyncBanner />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: MIN_TOUCH_SIZE,
    marginHorizontal: spacing.lg,
    marginTop: spacing.md,
    marginBottom: spacing.sm,
  },
  title: { flexGrow: 1 },
});
