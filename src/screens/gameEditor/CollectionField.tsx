import { useState, type ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';

import { Notice } from '@/components/Notice';
import { OptionSheet } from '@/components/OptionSheet';
import { SelectField } from '@/components/SelectField';
import { toCollectionOption } from '@/components/collectionOptions';
import { canEditGame } from '@/domain/gameEditor/drafts';
import type { GameFormValues } from '@/domain/gameForm';
import { canDeleteRecord } from '@/domain/roles';
import { useJournal } from '@/hooks/useJournal';

import { useCollectionChoices } from './useCollectionChoices';

export function CollectionField({ gameId }: { gameId: string }): ReactElement {
  const journal = useJournal('games', 'collections', 'participants', 'profile');
  const { setValue } = useFormContext<GameFormValues>();
  const { choices, selectedChoice } = useCollectionChoices();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const savedGame = canEditGame(journal, gameId) ? journal.games.get(gameId) : undefined;
  const savedChoice = choices.find(choice => choice.id === savedGame?.collectionId);

  // A move deletes the game from its collection.
  if (savedGame && !canDeleteRecord(journal, savedGame.collectionId, savedGame)) {
    return (
      <Notice message={`Someone else added this game, so it stays in “${savedChoice?.name}”.`} />
    );
  }

  return (
    <>
      <SelectField
        label="Collection"
        placeholder="Choose a collection"
        value={selectedChoice.name}
        icon={toCollectionOption(selectedChoice).icon}
        hint={
          savedChoice?.isShared && savedChoice !== selectedChoice
            ? `Saving takes this game out of “${savedChoice.name}” for everyone.`
            : undefined
        }
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <OptionSheet
          title="Collection"
          options={choices.map(toCollectionOption)}
          selectedValue={selectedChoice.id}
          onSelect={collectionId => {
            setIsPickerOpen(false);
            setValue('collectionId', collectionId);
          }}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
