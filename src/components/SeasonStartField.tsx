import type { ReactElement } from 'react';

import { getSeason } from '@/domain/seasons';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useToday } from '@/hooks/useToday';

import { ChipField } from './ChipField';

interface SeasonStartFieldProps {
  /** 1 for January to 12 for December. */
  value: number;
  onChange: (month: number) => void;
}

export function SeasonStartField({ value, onChange }: SeasonStartFieldProps): ReactElement {
  const { formatDate } = useDateFormat();
  const today = useToday();
  const options = Array.from({ length: 12 }, (_, index) => {
    const date = `2000-${String(index + 1).padStart(2, '0')}-01`;
    return {
      value: index + 1,
      label: formatDate(date, 'shortMonth'),
      accessibilityLabel: formatDate(date, 'month'),
    };
  });

  return (
    <ChipField
      label="Season starts in"
      options={options}
      value={value}
      onChange={onChange}
      hint={`A game today belongs to the ${getSeason(today, value)} season.`}
    />
  );
}
