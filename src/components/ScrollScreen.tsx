import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

import { useBottomClearance } from '@/hooks/useBottomClearance';
import { spacing } from '@/theme';

import { BottomBar } from './BottomBar';
import { Screen, type ScreenProps } from './Screen';

interface ScrollScreenProps extends ScreenProps {
  /** Buttons for a bottom bar that stays above the keyboard. */
  footer?: ReactNode;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
}

export function ScrollScreen({
  footer,
  scrollRef,
  children,
  ...screenProps
}: ScrollScreenProps): ReactElement {
  const bottomClearance = useBottomClearance();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <Screen {...screenProps}>
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={footerHeight + spacing.xl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.container}>
        <View style={[styles.content, !footer && { paddingBottom: bottomClearance }]}>
          {children}
        </View>
      </KeyboardAwareScrollView>
      {footer ? (
        <BottomBar onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}>
          {footer}
        </BottomBar>
      ) : null}
    </Screen>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.xl,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.xl,
  },
});
