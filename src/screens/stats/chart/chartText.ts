import {
  addMonths,
  getDateInMonth,
  getMonthNumber,
  getYear,
  MONTHS_PER_YEAR,
} from '@/domain/calendar/months';
import type { DateFormat, DateStyle } from '@/domain/dateFormat';
import type { MonthlySeries } from '@/domain/stats/countGamesPerMonth';
import { formatCount } from '@/domain/text';

import type { AxisLabel } from './BarChart';

function formatMonth(
  { formatDate }: DateFormat,
  series: MonthlySeries,
  index: number,
  style: DateStyle = 'monthAndYear',
): string {
  return formatDate(getDateInMonth(addMonths(series.firstMonth, index)), style);
}

/** Returns text such as "Feb 2026 to Jan 2027", or one month for a series of one. */
export function formatMonthRange(dateFormat: DateFormat, series: MonthlySeries): string {
  const indexes = new Set([0, series.gameCounts.length - 1]);
  return Array.from(indexes, index =>
    formatMonth(dateFormat, series, index, 'shortMonthAndYear'),
  ).join(' to ');
}

export function listMonthLabels(dateFormat: DateFormat, series: MonthlySeries): AxisLabel[] {
  return series.gameCounts.map((_, index) => ({
    index,
    text: formatMonth(dateFormat, series, index, 'shortMonth'),
  }));
}

/** Labels each January of `series` with its year. */
export function listYearLabels({ firstMonth, gameCounts }: MonthlySeries): AxisLabel[] {
  const firstJanuaryIndex = (MONTHS_PER_YEAR + 1 - getMonthNumber(firstMonth)) % MONTHS_PER_YEAR;
  const labels: AxisLabel[] = [];
  for (let index = firstJanuaryIndex; index < gameCounts.length; index += MONTHS_PER_YEAR) {
    labels.push({ index, text: String(getYear(addMonths(firstMonth, index))) });
  }
  return labels;
}

/** Names every month of `series` with its count. */
export function describeMonths(dateFormat: DateFormat, series: MonthlySeries): string {
  const monthTexts = series.gameCounts.map(
    (gameCount, index) => `${formatMonth(dateFormat, series, index)}: ${gameCount}`,
  );
  return `Games per month. ${monthTexts.join(', ')}`;
}

/** Names the range of `series` and its busiest month; of several, the latest. */
export function describeOverview(dateFormat: DateFormat, series: MonthlySeries): string {
  const maxGameCount = Math.max(...series.gameCounts);
  const busiestMonth = formatMonth(dateFormat, series, series.gameCounts.lastIndexOf(maxGameCount));
  return `Every month from ${formatMonthRange(dateFormat, series)}. Busiest: ${busiestMonth}, ${formatCount(maxGameCount, 'game')}`;
}
