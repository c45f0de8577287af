import { useState, type ReactElement } from 'react';

import { getDateInMonth, type IsoMonth } from '@/domain/calendar/months';
import type { Game } from '@/domain/records';
import { useDateFormat } from '@/hooks/useDateFormat';

import { MonthSheet } from './MonthSheet';
import { Stepper } from './Stepper';

interface MonthHeaderProps {
  games: readonly Game[];
  month: IsoMonth;
  onChange: (month: IsoMonth) => void;
}

export function MonthHeader({ games, month, onChange }: MonthHeaderProps): ReactElement {
  const { formatDate } = useDateFormat();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectMonth(selectedMonth: IsoMonth): void {
    setIsSheetOpen(false);
    onChange(selectedMonth);
  }

  return (
    <>
      <Stepper
        unit="month"
        month={month}
        title={formatDate(getDateInMonth(month), 'monthAndYear')}
        onChange={onChange}
        onPressTitle={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <MonthSheet
          games={games}
          selectedMonth={month}
          onSelect={selectMonth}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
