import type { ReactElement } from 'react';

import { MAX_CATALOG_NAME_LENGTH } from '@/domain/limits';

import { TextField } from '../TextField';

interface CityFieldProps {
  value: string | null;
  onChange: (text: string) => void;
}

export function CityField({ value, onChange }: CityFieldProps): ReactElement {
  return (
    <TextField
      label="City"
      placeholder="Optional"
      autoCapitalize="words"
      maxLength={MAX_CATALOG_NAME_LENGTH}
      value={value ?? ''}
      onChangeText={onChange}
    />
  );
}
