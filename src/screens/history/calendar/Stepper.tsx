import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import {
  addMonths,
  isMonthInRange,
  MONTHS_PER_YEAR,
  type IsoMonth,
} from '@/domain/calendar/months';
import { colors, MIN_TOUCH_SIZE, pressedStyle, spacing } from '@/theme';

interface StepperProps {
  unit: 'month' | 'year';
  month: IsoMonth;
  title: string;
  onChange: (month: IsoMonth) => void;
  onPressTitle: () => void;
}

/** A title between two buttons that move `month` by one `unit`. */
export function Stepper({
  unit,
  month,
  title,
  onChange,
  onPressTitle,
}: StepperProps): ReactElement {
  const stepSize = unit === 'year' ? MONTHS_PER_YEAR : 1;
  const previousMonth = addMonths(month, -stepSize);
  const nextMonth = addMonths(month, stepSize);

  return (
    <View style={styles.row}>
      <IconButton
        icon={ChevronLeft}
        label={`Previous ${unit}`}
        color="primary"
        isDisabled={!isMonthInRange(previousMonth)}
        onPress={() => onChange(previousMonth)}
      />
      <Pressable
        role="button"
        aria-label={`Choose ${unit}: ${title}`}
        onPress={onPressTitle}
        style={({ pressed }) => [styles.titleButton, pressed && pressedStyle]}>
        <AppText aria-live="polite" variant="heading" align="center" style={styles.title}>
          {title}
        </AppText>
        <ChevronDown size={18} color={colors.textSecondary} />
      </Pressable>
      <IconButton
        icon={ChevronRight}
        label={`Next ${unit}`}
        color="primary"
        isDisabled={!isMonthInRange(nextMonth)}
        onPress={() => onChange(nextMonth)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  titleButton: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: MIN_TOUCH_SIZE,
  },
  title: { flexShrink: 1 },
});
