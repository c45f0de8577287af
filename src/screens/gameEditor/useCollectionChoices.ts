import { useWatch } from 'react-hook-form';

import { listCollectionChoices, type CollectionChoice } from '@/domain/collectionChoices';
import type { GameFormValues } from '@/domain/gameForm';
import { useJournal } from '@/hooks/useJournal';

interface CollectionChoices {
  choices: CollectionChoice[];
  /** The default collection if the chosen one is no longer editable, as in `saveGame`. */
  selectedChoice: CollectionChoice;
}

export function useCollectionChoices(): CollectionChoices {
  const journal = useJournal('collections', 'participants', 'profile');
  const collectionId = useWatch<GameFormValues, 'collectionId'>({ name: 'collectionId' });
  const choices = listCollectionChoices(journal);

  return { choices, selectedChoice: choices.find(({ id }) => id === collectionId) ?? choices[0] };
}
