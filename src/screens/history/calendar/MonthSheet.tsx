import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { getMonthGames } from '@/domain/calendar/monthGames';
import {
  createIsoMonth,
  getIsoMonth,
  getYear,
  MONTHS_PER_YEAR,
  type IsoMonth,
} from '@/domain/calendar/months';
import type { Game } from '@/domain/records';
import { useToday } from '@/hooks/useToday';
import { spacing } from '@/theme';

import { MonthButton } from './MonthButton';
import { Stepper } from './Stepper';
import { YearSheet } from './YearSheet';

interface MonthSheetProps {
  games: readonly Game[];
  selectedMonth: IsoMonth;
  onSelect: (month: IsoMonth) => void;
  onClose: () => void;
}

export function MonthSheet({
  games,
  selectedMonth,
  onSelect,
  onClose,
}: MonthSheetProps): ReactElement {
  const currentMonth = getIsoMonth(useToday());
  const [year, setYear] = useState(getYear(selectedMonth));
  const [isYearSheetOpen, setIsYearSheetOpen] = useState(false);
  const months = Array.from({ length: MONTHS_PER_YEAR }, (_, index) =>
    createIsoMonth(year, index + 1),
  );

  function selectYear(selectedYear: number): void {
    setIsYearSheetOpen(false);
    setYear(selectedYear);
  }

  return (
    <Sheet
      title="Go to a month"
      onClose={onClose}
      footer={
        <Button variant="secondary" label="This month" onPress={() => onSelect(currentMonth)} />
      }>
      <Stepper
        unit="year"
        month={months[0]}
        title={String(year)}
        onChange={month => setYear(getYear(month))}
        onPressTitle={() => setIsYearSheetOpen(true)}
      />
      <View style={styles.grid}>
        {months.map(month => (
          <MonthButton
            key={month}
            month={month}
            gameCount={getMonthGames(games, month).length}
            isSelected={month === selectedMonth}
            onPress={() => onSelect(month)}
          />
        ))}
      </View>
      {isYearSheetOpen && (
        <YearSheet
          games={games}
          selectedYear={year}
          onSelect={selectYear}
          onClose={() => setIsYearSheetOpen(false)}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
