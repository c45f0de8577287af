import BookLock from 'lucide-react-native/icons/book-lock';
import Users from 'lucide-react-native/icons/users';

import { toCollectionChoice, type CollectionChoice } from '@/domain/collectionChoices';
import { listCollections } from '@/domain/collections';
import type { RoleSource } from '@/domain/roles';

import type { Option } from './OptionSheet';

export function toCollectionOption({
  id,
  name,
  isShared,
  sharedStatus,
}: CollectionChoice): Option<string | null> {
  return {
    value: id,
    label: name,
    description: sharedStatus,
    icon: isShared ? Users : BookLock,
  };
}

/** Returns an option for every collection, including those that the user can only view. */
export function listCollectionOptions(journal: RoleSource): Option<string>[] {
  return listCollections(journal).map(collection => ({
    ...toCollectionOption(toCollectionChoice(journal, collection)),
    value: collection.id,
  }));
}
