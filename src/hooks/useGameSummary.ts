import { useMemo } from 'react';

import { summarizeGame, type GameSummary } from '@/domain/gameSummary';
import type { Game } from '@/domain/records';

import { useDateFormat } from './useDateFormat';
import { useJournal } from './useJournal';

export interface LabeledGameSummary extends GameSummary {
  dateLabel: string;
  dateAndVenueLabel: string;
  /** The label of a control that opens the game. */
  accessibilityLabel: string;
}

export function useGameSummary(game: Game): LabeledGameSummary {
  const journal = useJournal('teams', 'leagues', 'venues', 'photosByGameId');
  const { formatDate } = useDateFormat();

  return useMemo(() => {
    const summary = summarizeGame(journal, game);
    const { scoreLine, venue, result } = summary;
    const dateLabel = formatDate(game.date);
    return {
      ...summary,
      dateLabel,
      dateAndVenueLabel: venue ? `${dateLabel} · ${venue.name}` : dateLabel,
      accessibilityLabel: [scoreLine, dateLabel, venue?.name, result].filter(Boolean).join(', '),
    };
  }, [formatDate, game, journal]);
}
