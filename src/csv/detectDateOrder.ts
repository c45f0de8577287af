import type { DateCandidates, DateOrder } from './parseDateCell';

export interface DateCell extends DateCandidates {
  text: string;
}

interface DateOrderDetection {
  /** The order that more cells require; `dayFirst` on a tie. */
  dateOrder: DateOrder;
  /** Whether the order matters, and either no cell requires one or cells require both. */
  isAmbiguous: boolean;
  /** A cell whose date depends on the order, preferably one that is valid in both. */
  example: DateCell | null;
}

export function detectDateOrder(cells: readonly DateCell[]): DateOrderDetection {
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
