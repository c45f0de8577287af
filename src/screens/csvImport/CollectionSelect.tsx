import { useState, type ReactElement } from 'react';

import { OptionSheet } from '@/components/OptionSheet';
import { SelectField } from '@/components/SelectField';
import { toCollectionOption } from '@/components/collectionOptions';
import { listCollectionChoices } from '@/domain/collectionChoices';
import { useJournal } from '@/hooks/useJournal';

interface CollectionSelectProps {
  /** Null stands for the default collection. */
  value: string | null;
  onChange: (collectionId: string | null) => void;
}

export function CollectionSelect({ value, onChange }: CollectionSelectProps): ReactElement {
  const choices = listCollectionChoices(useJournal('collections', 'participants', 'profile'));
  const [isOpen, setIsOpen] = useState(false);
  const choice = value === null ? choices[0] : choices.find(({ id }) => id === value);

  return (
    <>
      <SelectField
        label="Collection"
        value={choice?.name ?? null}
        placeholder="Choose a collection"
        icon={choice && toCollectionOption(choice).icon}
        hint={choice?.isShared ? 'Everyone in it will see these games and their notes.' : undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title="Import into"
          options={choices.map(toCollectionOption)}
          selectedValue={choice?.id}
          onClose={() => setIsOpen(false)}
          onSelect={collectionId => {
            setIsOpen(false);
            onChange(collectionId);
          }}
        />
      )}
    </>
  );
}
