import type { ReactElement } from 'react';

import { StatCard } from '@/components/StatCard';
import { formatPace } from '@/domain/stats/statsText';

interface PaceNoteProps {
  gamesPerYear: number | null;
}

export function PaceNote({ gamesPerYear }: PaceNoteProps): ReactElement {
  return (
    <StatCard
      value={formatPace(gamesPerYear)}
      label="Games per year"
      detail={
        gamesPerYear === null
          ? 'Your lifetime pace starts on your first birthday.'
          : 'Your lifetime pace: every game you have been to, divided by your age.'
      }
      tone="green"
      tilt="left"
    />
  );
}
