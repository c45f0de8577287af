import type { ReactElement } from 'react';

import { SeasonStartField } from '@/components/SeasonStartField';
import { Sheet } from '@/components/Sheet';

interface SeasonStartSheetProps {
  title: string;
  /** 1 for January to 12 for December. */
  month: number;
  onChange: (month: number) => void;
  onClose: () => void;
}

export function SeasonStartSheet({
  title,
  month,
  onChange,
  onClose,
}: SeasonStartSheetProps): ReactElement {
  return (
    <Sheet title={title} onClose={onClose}>
      <SeasonStartField
        value={month}
        onChange={selectedMonth => {
          onClose();
          onChange(selectedMonth);
        }}
      />
    </Sheet>
  );
}
