import ChevronDown from 'lucide-react-native/icons/chevron-down';
import TicketIcon from 'lucide-react-native/icons/ticket';
import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { Pressable, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import type { GameFormValues } from '@/domain/gameForm';
import { colors, MIN_TOUCH_SIZE, pressedStyle, spacing } from '@/theme';

import { FormTextField } from './FormTextField';

export const OPTIONAL_FIELD_NAMES = [
  'seatLabel',
  'homeShootoutScore',
  'awayShootoutScore',
] as const;

function hasOptionalValues(values: GameFormValues): boolean {
  return (
    OPTIONAL_FIELD_NAMES.some(name => values[name] !== '') ||
    values.photos.some(photo => photo.isTicket)
  );
}

/**
 * The seat, the shoot-out and, as `children`, the ticket photos. They are collapsed only while
 * empty, so that no value or error is ever hidden.
 */
export function OptionalFields({ children }: PropsWithChildren): ReactElement {
  const { getValues } = useFormContext<GameFormValues>();
  const [isExpanded, setIsExpanded] = useState(() => hasOptionalValues(getValues()));

  if (!isExpanded) {
    return (
      <Pressable
        role="button"
        aria-label="Seat, ticket and shoot-out"
        aria-expanded={false}
        onPress={() => setIsExpanded(true)}
        style={({ pressed }) => [styles.expandButton, pressed && pressedStyle]}>
        <TicketIcon size={20} color={colors.primary} />
        <AppText variant="bodyStrong" color="primary" style={styles.fill}>
          Seat, ticket and shoot-out
        </AppText>
        <ChevronDown size={20} color={colors.primary} />
      </Pressable>
    );
  }

  return (
    <View style={styles.fields}>
      {children}
      <FormTextField name="seatLabel" label="Seat" placeholder="Block 12, row F, seat 7" />
      <View style={styles.shootout}>
        <View style={styles.fill}>
          <FormTextField name="homeShootoutScore" label="Home shoot-out" inputMode="numeric" />
        </View>
        <View style={styles.fill}>
          <FormTextField name="awayShootoutScore" label="Away shoot-out" inputMode="numeric" />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  expandButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.md,
  },
  fields: { gap: spacing.lg },
  shootout: { flexDirection: 'row', gap: spacing.md },
  fill: { flex: 1 },
});
