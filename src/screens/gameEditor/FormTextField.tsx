import type { ComponentProps, ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { TextField } from '@/components/TextField';
import type { GameFormValues } from '@/domain/gameForm';

type TextFieldName = 'notes' | 'seatLabel' | 'homeShootoutScore' | 'awayShootoutScore';

interface FormTextFieldProps extends ComponentProps<typeof TextField> {
  name: TextFieldName;
}

export function FormTextField({ name, ...fieldProps }: FormTextFieldProps): ReactElement {
  const { field, fieldState } = useController<GameFormValues, TextFieldName>({ name });

  return (
    <TextField
      {...fieldProps}
      value={field.value}
      error={fieldState.error?.message}
      onChangeText={field.onChange}
    />
  );
}
