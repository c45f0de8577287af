import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Section } from '@/components/Section';
import { SegmentedControl } from '@/components/SegmentedControl';
import { getExcerpt } from '@/csv/cellText';
import type { DateCell } from '@/csv/detectDateOrder';
import type { DateOrder } from '@/csv/parseDateCell';
import { useDateFormat } from '@/hooks/useDateFormat';

interface DateOrderSectionProps {
  example: DateCell;
  /** Null while the user has to choose. */
  value: DateOrder | null;
  onChange: (dateOrder: DateOrder) => void;
}

const OPTIONS = [
  { value: 'dayFirst', label: 'Day first' },
  { value: 'monthFirst', label: 'Month first' },
] as const;

export function DateOrderSection({
  example,
  value,
  onChange,
}: DateOrderSectionProps): ReactElement {
  const { formatDate } = useDateFormat();

  function describeExample(): string {
    const { dayFirst, monthFirst } = example;
    const text = `“${getExcerpt(example.text)}”`;
    if (value !== null) {
      const date = example[value];
      return date ? `${text} is read as ${formatDate(date)}.` : `${text} can’t be read that way.`;
    }
    return dayFirst && monthFirst
      ? `Is ${text} ${formatDate(dayFirst)} (day first) or ${formatDate(monthFirst)} (month first)?`
      : 'Some dates have the day first and others the month. Which should be imported?';
  }

  return (
    <Section title="Day or month first?">
      <AppText aria-live="polite" color="textSecondary">
        {describeExample()}
      </AppText>
      <SegmentedControl label="Date order" options={OPTIONS} value={value} onChange={onChange} />
    </Section>
  );
}
