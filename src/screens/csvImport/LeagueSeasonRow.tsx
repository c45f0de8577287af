import { useState, type ReactElement } from 'react';

import { ListRow } from '@/components/ListRow';
import { SeasonStartField } from '@/components/SeasonStartField';
import { Sheet } from '@/components/Sheet';
import { useDateFormat } from '@/hooks/useDateFormat';

interface LeagueSeasonRowProps {
  leagueName: string;
  /** 1 for January to 12 for December. */
  month: number;
  onChange: (month: number) => void;
}

export function LeagueSeasonRow({
  leagueName,
  month,
  onChange,
}: LeagueSeasonRowProps): ReactElement {
  const { formatDate } = useDateFormat();
  const [isOpen, setIsOpen] = useState(false);
  const monthName = formatDate(`2000-${String(month).padStart(2, '0')}-01`, 'month');

  return (
    <>
      <ListRow
        title={leagueName}
        subtitle={`Starts in ${monthName}`}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={leagueName} onClose={() => setIsOpen(false)}>
          <SeasonStartField
            value={month}
            onChange={selectedMonth => {
              setIsOpen(false);
              onChange(selectedMonth);
            }}
          />
        </Sheet>
      )}
    </>
  );
}
