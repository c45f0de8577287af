import type { ReactElement, ReactNode } from 'react';

import { ListRow } from '@/components/ListRow';
import type { RejectedRow } from '@/csv/CsvGame';

import { GroupedList } from './GroupedList';

interface RejectedRowListProps {
  rows: readonly RejectedRow[];
  children?: ReactNode;
}

export function RejectedRowList({ rows, children }: RejectedRowListProps): ReactElement {
  return (
    <GroupedList
      items={rows}
      renderRow={row => <ListRow title={`Line ${row.lineNumber}`} subtitle={row.cause} />}>
      {children}
    </GroupedList>
  );
}
