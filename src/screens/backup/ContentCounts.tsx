import type { ReactElement } from 'react';

import { CountCards } from './CountCards';

interface ContentCountsProps {
  gameCount?: number;
  photoCount?: number;
}

export function ContentCounts({ gameCount, photoCount }: ContentCountsProps): ReactElement {
  return (
    <CountCards
      counts={[
        { label: gameCount === 1 ? 'Game' : 'Games', count: gameCount },
        { label: photoCount === 1 ? 'Photo' : 'Photos', count: photoCount },
      ]}
    />
  );
}
