import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

import { toIsoDate, toLocalDate } from '@/domain/dates';

import type { DatePickerProps } from '../DatePicker';

/** Uses the imperative API: the library's component resets the selection when a callback changes. */
export function AndroidDatePicker({
  initialDate,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}: DatePickerProps): null {
  const confirmDate = useEffectEvent(onConfirm);
  const cancelSelection = useEffectEvent(onCancel);

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: toLocalDate(initialDate),
      minimumDate: toLocalDate(minimumDate),
      maximumDate: toLocalDate(maximumDate),
      onValueChange: (_event, date) => confirmDate(toIsoDate(date)),
      onDismiss: () => cancelSelection(),
      onError: () => cancelSelection(),
    });
    return () => {
      DateTimePickerAndroid.dismiss('date');
    };
  }, [initialDate, minimumDate, maximumDate]);

  return null;
}
