import { useState, type ComponentType } from 'react';

import type { DatePickerProps } from '@/platform/DatePicker';

import { SystemDialog } from './SystemDialog';

interface DateInputProps extends Pick<DatePickerProps, 'minimumDate' | 'maximumDate'> {
  label: string;
  date: string;
  onChange: (date: string) => void;
}

/** Returns a date picker that shows `DateInput` in a dialog and confirms only a date in range. */
export function createDatePicker(
  DateInput: ComponentType<DateInputProps>,
): ComponentType<DatePickerProps> {
  return function DatePicker({ title, initialDate, onConfirm, onCancel, ...range }) {
    const [date, setDate] = useState(initialDate);
    const isDisabled = date < range.minimumDate || date > range.maximumDate;
    const buttons = [
      { label: 'OK', isDisabled, onPress: () => onConfirm(date) },
      { label: 'Cancel', onPress: onCancel },
    ];
    return (
      <SystemDialog title={title} buttons={buttons}>
        <DateInput label="Selected date" date={date} onChange={setDate} {...range} />
      </SystemDialog>
    );
  };
}
