import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import { colors, disabledStyle, spacing } from '@/theme';

import { AppText } from './AppText';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  value?: string;
  icon?: LucideIcon;
  /** Replaces `icon`. Both are decorative, and omitted in a narrow layout. */
  leading?: ReactNode;
  /** Rendered outside the pressable area, so that a screen reader reaches its controls. */
  trailing?: ReactNode;
  onPress?: () => void;
  isDestructive?: boolean;
  isDisabled?: boolean;
  hasChevron?: boolean;
  accessibilityLabel?: string;
}

export function ListRow({
  title,
  subtitle,
  value,
  icon: Icon,
  leading,
  trailing,
  onPress,
  isDestructive = false,
  isDisabled = false,
  hasChevron = onPress !== undefined && !trailing && !isDestructive,
  accessibilityLabel = [title, subtitle, value].filter(Boolean).join(', '),
}: ListRowProps): ReactElement {
  const isNarrow = useIsNarrowLayout();
  const contentStyle = [styles.content, Boolean(trailing) && styles.beforeTrailing];
  const content = (
    <>
      {!isNarrow &&
        (leading ??
          (Icon && <Icon size={22} color={isDestructive ? colors.error : colors.primary} />))}
      <View style={styles.text}>
        <AppText variant="bodyStrong" color={isDestructive ? 'error' : 'text'}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {value ? (
        <AppText color="textSecondary" align="right" style={styles.value}>
          {value}
        </AppText>
      ) : null}
      {hasChevron && <ChevronRight size={20} color={colors.textSecondary} />}
    </>
  );

  return (
    <View style={styles.row}>
      {onPress ? (
        <Pressable
          role="button"
          aria-label={accessibilityLabel}
          disabled={isDisabled}
          onPress={() => onPress()}
          style={({ pressed }) => [
            contentStyle,
            pressed && styles.pressed,
            isDisabled && disabledStyle,
          ]}>
          {content}
        </Pressable>
      ) : (
        <View style={contentStyle}>{content}</View>
      )}
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  beforeTrailing: { paddingRight: spacing.sm },
  pressed: { backgroundColor: colors.surfaceMuted },
  text: { flex: 1 },
  value: { maxWidth: '45%' },
  trailing: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.sm },
});
