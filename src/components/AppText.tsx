import type { ReactElement } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';

import { colors, textStyles, type ColorName, type TextVariant } from '@/theme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: TextStyle['textAlign'];
  /** `Text` ignores this prop, unlike `View`, so it is passed on as `accessibilityLiveRegion`. */
  'aria-live'?: 'polite';
}

/** Text that is already large scales less, as the system's own title styles do. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.3,
  largeTitle: 1.3,
  title: 1.7,
  handwritingLarge: 1.6,
};

export function AppText({
  variant = 'body',
  color = 'text',
  align,
  style,
  'aria-live': ariaLive,
  ...textProps
}: AppTextProps): ReactElement {
  return (
    <Text
      accessibilityLiveRegion={ariaLive}
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      style={[textStyles[variant], { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}
