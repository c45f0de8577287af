import Calendar from 'lucide-react-native/icons/calendar';
import { useState, type ReactElement } from 'react';

import type { IsoDate } from '@/domain/records';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useServices } from '@/hooks/useServices';
import { useToday } from '@/hooks/useToday';

import type { FieldProps } from './Field';
import { SelectField } from './SelectField';

interface DateFieldProps extends FieldProps {
  value: IsoDate | null;
  onChange: (date: IsoDate) => void;
  minimumDate: IsoDate;
  maximumDate: IsoDate;
  /** The date at which the picker opens while `value` is null. Defaults to today. */
  initialDate?: IsoDate;
  placeholder?: string;
  onClear?: () => void;
}

export function DateField({
  value,
  onChange,
  minimumDate,
  maximumDate,
  initialDate,
  placeholder = 'Choose a date',
  ...fieldProps
}: DateFieldProps): ReactElement {
  const { DatePicker } = useServices();
  const { formatDate } = useDateFormat();
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <SelectField
        {...fieldProps}
        icon={Calendar}
        value={value && formatDate(value, 'weekday')}
        placeholder={placeholder}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DatePicker
          title={fieldProps.label}
          initialDate={value ?? initialDate ?? today}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onConfirm={date => {
            setIsOpen(false);
            onChange(date);
          }}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
