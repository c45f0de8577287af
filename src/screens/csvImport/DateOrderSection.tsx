import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Section } from '@/components/Section';
import { SegmentedControl } from '@/components/SegmentedControl';
import { getExcerpt } from '@/csv/cellText';
import type { DateCell } from '@/csv/detectDateOrder';
import { FIRST_PART_NAMES, type DateOrder } from '@/csv/parseDateCell';
import { useDateFormat } from '@/hooks/useDateFormat';

interface DateOrderSectionProps {
  example: DateCell;
  /** Null while the user has to choose. */
  value: DateOrder | null;
  onChange: (dateOrder: DateOrder) => void;
}

const OPTIONS = [
  { value: 'dayFirst', label: 'Day' },
  { value: 'monthFirst', label: 'Month' },
  { value: 'yearFirst', label: 'Year' },
] as const;

export function DateOrderSection({
  example,
  value,
  onChange,
}: DateOrderSectionProps): ReactElement {
  const { formatDate } = useDateFormat();
  const canStartWithYear = example.yearFirst !== null && example.yearFirst !== example.dayFirst;
  const options = OPTIONS.filter(option => canStartWithYear || option.value !== 'yearFirst');

  function describeExample(): string {
    const text = `“${getExcerpt(example.text)}”`;
    if (value !== null) {
      const date = example[value];
      return date ? `${text} is read as ${formatDate(date)}.` : `${text} can’t be read that way.`;
    }
    const readings = options.flatMap(({ value: dateOrder }) => {
      const date = example[dateOrder];
      return date ? `${formatDate(date)} (${FIRST_PART_NAMES[dateOrder]} first)` : [];
    });
    return readings.length > 1 || canStartWithYear
      ? `Is ${text} ${readings.join(' or ')}?`
      : 'Some dates have the day first and others the month. Which should be imported?';
  }

  return (
    <Section title="What comes first in a date?">
      <AppText aria-live="polite" color="textSecondary">
        {describeExample()}
      </AppText>
      <SegmentedControl label="Date order" options={options} value={value} onChange={onChange} />
    </Section>
  );
}
