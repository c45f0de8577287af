import Calendar from 'lucide-react-native/icons/calendar';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { FieldError } from '@/components/FieldError';
import { Notice } from '@/components/Notice';
import { isAfterTomorrow } from '@/domain/gameEditor/drafts';
import type { GameFormValues } from '@/domain/gameForm';
import { MAX_DATE, MIN_DATE } from '@/domain/limits';
import type { IsoDate } from '@/domain/records';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useServices } from '@/hooks/useServices';
import { useToday } from '@/hooks/useToday';

import { TicketField } from './TicketField';

export function DateRow(): ReactElement {
  const { DatePicker } = useServices();
  const { formatDate } = useDateFormat();
  const today = useToday();
  const { field, fieldState } = useController<GameFormValues, 'date'>({ name: 'date' });
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function selectDate(date: IsoDate): void {
    setIsPickerOpen(false);
    field.onChange(date);
  }

  return (
    <>
      <TicketField
        label="Date"
        icon={Calendar}
        value={formatDate(field.value, 'weekday')}
        onPress={() => setIsPickerOpen(true)}
      />
      <FieldError message={fieldState.error?.message} />
      {isAfterTomorrow(field.value, today) && (
        <Notice
          tone="warning"
          message="This date is in the future. The game will show as upcoming until then."
        />
      )}
      {isPickerOpen && (
        <DatePicker
          title="Date"
          initialDate={field.value}
          minimumDate={MIN_DATE}
          maximumDate={MAX_DATE}
          onConfirm={selectDate}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
