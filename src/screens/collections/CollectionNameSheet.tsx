import type { ReactElement } from 'react';

import { TextPromptSheet } from '@/components/TextPromptSheet';
import { getCollectionNameError } from '@/domain/getCollectionNameError';
import type { Collection } from '@/domain/records';
import { useJournal } from '@/hooks/useJournal';
import { useStores } from '@/hooks/useStores';

interface CollectionNameSheetProps {
  /** The collection to rename. Without it, the sheet creates one. */
  collection?: Collection;
  onClose: () => void;
}

export function CollectionNameSheet({
  collection,
  onClose,
}: CollectionNameSheetProps): ReactElement {
  const journal = useJournal('collections', 'participants', 'profile');
  const { createCollection, renameCollection } = useStores().collectionActions;

  return (
    <TextPromptSheet
      title={collection ? 'Rename collection' : 'New collection'}
      label="Name"
      placeholder="Away days"
      submitLabel={collection ? 'Save' : 'Create'}
      initialValue={collection?.name}
      validate={name => getCollectionNameError(journal, name, collection?.id)}
      onSubmit={name =>
        collection ? renameCollection(collection.id, name) : createCollection(name)
      }
      onClose={onClose}
    />
  );
}
