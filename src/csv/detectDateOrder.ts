import { compareStrings } from '@/domain/text';

import type { DateCandidates, DateOrder } from './parseDateCell';

export interface DateCell extends DateCandidates {
  text: string;
}

interface DateOrderDetection {
  /** The likeliest order; `dayFirst` on a tie. */
  dateOrder: DateOrder;
  /** Whether the order matters, and the cells do not settle it. */
  isAmbiguous: boolean;
  /** A cell whose date depends on the order, preferably one that is valid in both. */
  example: DateCell | null;
}

/** Fewer dates are too often sorted by chance. */
const MIN_SORTED_DATE_COUNT = 6;

/** Returns whether the cells that are dates in `dateOrder` ascend or descend throughout. */
function isSortedByDate(cells: readonly DateCell[], dateOrder: DateOrder): boolean {
  const dates = cells.flatMap(cell => cell[dateOrder] ?? []);
  const directions = dates.slice(1).map((date, index) => compareStrings(dates[index], date));
  return (
    dates.length >= MIN_SORTED_DATE_COUNT && !(directions.includes(1) && directions.includes(-1))
  );
}

function detectDayAndMonthOrder(cells: readonly DateCell[]): DateOrderDetection {
  const dependentCells = cells.filter(cell => cell.dayFirst !== cell.monthFirst);
  const dayFirstCount = dependentCells.filter(cell => cell.monthFirst === null).length;
  const monthFirstCount = dependentCells.filter(cell => cell.dayFirst === null).length;
  const requiredOrderCount = Math.sign(dayFirstCount) + Math.sign(monthFirstCount);
  return {
    dateOrder: monthFirstCount > dayFirstCount ? 'monthFirst' : 'dayFirst',
    isAmbiguous: dependentCells.length > 0 && requiredOrderCount !== 1,
    example:
      dependentCells.find(cell => cell.dayFirst && cell.monthFirst) ?? dependentCells.at(0) ?? null,
  };
}

export function detectDateOrder(cells: readonly DateCell[]): DateOrderDetection {
  const detection = detectDayAndMonthOrder(cells);
  const example = cells.find(cell => cell.yearFirst && cell.yearFirst !== cell.dayFirst);
  // Day-first dates that were sorted as text look the same, so the user has to confirm it.
  return example &&
    isSortedByDate(cells, 'yearFirst') &&
    !isSortedByDate(cells, detection.dateOrder)
    ? { dateOrder: 'yearFirst', isAmbiguous: true, example }
    : detection;
}
