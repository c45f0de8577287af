import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import { colors, pressedStyle, spacing } from '@/theme';

export interface TicketFieldProps {
  label: string;
  value: string | null;
  placeholder?: string;
  isProminent?: boolean;
  icon?: LucideIcon;
  leading?: ReactNode;
  /** Replaces the chevron, outside the pressable area. */
  trailing?: ReactNode;
  onPress: () => void;
}

/** A line of the ticket that shows a choice and opens its picker. */
export function TicketField({
  label,
  value,
  placeholder,
  isProminent = false,
  icon: Icon,
  leading,
  trailing,
  onPress,
}: TicketFieldProps): ReactElement {
  const isNarrow = useIsNarrowLayout();
  const valueVariant = isProminent ? 'heading' : 'bodyStrong';

  return (
    <View style={styles.row}>
      <Pressable
        role="button"
        aria-label={value === null ? label : `${label}: ${value}`}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
        style={({ pressed }) => [styles.button, pressed && pressedStyle]}>
        {!isNarrow && (
          <View style={styles.iconSlot}>
            {Icon ? <Icon size={22} color={colors.primary} /> : leading}
          </View>
        )}
        <View style={styles.text}>
          <AppText variant="overline" color="textSecondary">
            {label}
          </AppText>
          <AppText
            variant={value === null ? 'body' : valueVariant}
            color={value === null ? 'textSecondary' : 'text'}
            numberOfLines={3}>
            {value ?? placeholder}
          </AppText>
        </View>
        {!trailing && <ChevronRight size={20} color={colors.textSecondary} />}
      </Pressable>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 50,
    paddingVertical: spacing.xs,
  },
  iconSlot: { width: 40, alignItems: 'center' },
  text: { flex: 1 },
});
