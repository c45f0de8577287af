import { useState } from 'react';
import { useFormContext } from 'react-hook-form';

import { getHomeTeamSuggestions } from '@/domain/gameEditor/getHomeTeamSuggestions';
import type { GameFormValues } from '@/domain/gameForm';
import type { Team } from '@/domain/records';
import { useJournal } from '@/hooks/useJournal';

const SUGGESTED_FIELD_NAMES = ['venue', 'league'] as const;

/**
 * Returns a function that fills in a home team's last venue and league. It skips a field that had a
 * value when the editor opened, or that the user has since set or cleared.
 */
export function useHomeTeamSuggestions(): (homeTeam: Team) => void {
  const journal = useJournal('activeGames', 'leagues', 'venues');
  const { getFieldState, getValues, setValue } = useFormContext<GameFormValues>();
  const [initiallyEmptyNames] = useState(() =>
    SUGGESTED_FIELD_NAMES.filter(name => getValues(name) === null),
  );

  return homeTeam => {
    const suggestions = getHomeTeamSuggestions(journal, homeTeam.id);
    initiallyEmptyNames
      .filter(name => !getFieldState(name).isTouched)
      .forEach(name => setValue(name, suggestions[name]));
  };
}
