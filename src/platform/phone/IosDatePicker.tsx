import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import {
  Modal,
  Pressable,
  StyleSheet,
  Text,
  View,
  type PressableStateCallbackType,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { toIsoDate, toLocalDate } from '@/domain/dates';
import { colors, pressedStyle, radius, spacing, textStyles } from '@/theme';

import type { DatePickerProps } from '../DatePicker';

/** iOS has no date dialog, so its calendar view is presented in a modal sheet. */
export function IosDatePicker({
  title,
  initialDate,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}: DatePickerProps): ReactElement {
  const insets = useSafeAreaInsets();
  const [selectedDate, setSelectedDate] = useState(initialDate);

  return (
    <Modal transparent animationType="fade" onRequestClose={onCancel}>
      <Pressable aria-hidden accessible={false} onPress={onCancel} style={styles.scrim} />
      <View
        onAccessibilityEscape={onCancel}
        style={[styles.sheet, { paddingBottom: insets.bottom }]}>
        <View style={styles.header}>
          <Pressable role="button" onPress={onCancel} style={getButtonStyle}>
            <Text style={styles.cancelLabel}>Cancel</Text>
          </Pressable>
          <Text role="heading" numberOfLines={1} style={styles.title}>
            {title}
          </Text>
          <Pressable role="button" onPress={() => onConfirm(selectedDate)} style={getButtonStyle}>
            <Text style={styles.confirmLabel}>Done</Text>
          </Pressable>
        </View>
        <DateTimePicker
          mode="date"
          display="inline"
          themeVariant="light"
          accentColor={colors.primary}
          value={toLocalDate(selectedDate)}
          minimumDate={toLocalDate(minimumDate)}
          maximumDate={toLocalDate(maximumDate)}
          onValueChange={(_event, date) => setSelectedDate(toIsoDate(date))}
          style={styles.calendar}
        />
      </View>
    </Modal>
  );
}

function getButtonStyle({ pressed }: PressableStateCallbackType): StyleProp<ViewStyle> {
  return [styles.button, pressed && pressedStyle];
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  sheet: {
    marginTop: 'auto',
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
    backgroundColor: colors.background,
  },
  header: { flexDirection: 'row', alignItems: 'center' },
  title: { ...textStyles.heading, flex: 1, color: colors.text, textAlign: 'center' },
  button: { padding: spacing.lg },
  cancelLabel: { ...textStyles.body, color: colors.primary },
  confirmLabel: { ...textStyles.bodyStrong, color: colors.primary },
  calendar: { alignSelf: 'center' },
});
