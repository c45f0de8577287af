import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';

import { displayLabelSchema } from '@/domain/cloud/documentSchemas';
import { getNameError } from '@/domain/fieldSchemas';
import type { DisplayLabelValues } from '@/hooks/useDisplayLabelForm';

import { TextField } from './TextField';

interface DisplayLabelFieldProps {
  control: Control<DisplayLabelValues>;
}

export function DisplayLabelField({ control }: DisplayLabelFieldProps): ReactElement {
  const { field, fieldState } = useController({
    control,
    name: 'displayLabel',
    rules: { validate: text => getNameError(displayLabelSchema, text) ?? true },
  });

  return (
    <TextField
      ref={field.ref}
      label="Your name"
      hint="Everyone in this collection sees it."
      autoCapitalize="words"
      autoComplete="given-name"
      autoCorrect={false}
      returnKeyType="done"
      value={field.value}
      error={fieldState.error?.message}
      onChangeText={field.onChange}
    />
  );
}
