import BookLock from 'lucide-react-native/icons/book-lock';
import Users from 'lucide-react-native/icons/users';

import type { CollectionChoice } from '@/domain/collectionChoices';

import type { Option } from './OptionSheet';

export function toCollectionOption({
  id,
  name,
  isShared,
}: CollectionChoice): Option<string | null> {
  return {
    value: id,
    label: name,
    description: isShared ? 'Shared' : 'Private',
    icon: isShared ? Users : BookLock,
  };
}
