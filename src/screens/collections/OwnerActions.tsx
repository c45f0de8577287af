import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactElement } from 'react';

import { CardActions, type CardAction } from '@/components/CardActions';
import type { CollectionSummary } from '@/domain/collectionSummaries';
import { useServices } from '@/hooks/useServices';

import { CollectionNameSheet } from './CollectionNameSheet';
import { DeleteCollectionSheet } from './DeleteCollectionSheet';

export function OwnerActions({ summary }: { summary: CollectionSummary }): ReactElement {
  const { cloud } = useServices();
  const navigation = useNavigation();
  const [openSheet, setOpenSheet] = useState<'rename' | 'delete' | null>(null);
  const { collection } = summary;
  const closeSheet = (): void => setOpenSheet(null);

  const shareAction: CardAction = {
    label: 'Share',
    icon: UserPlus,
    onPress: () => navigation.navigate('Sharing', { collectionId: collection.id }),
  };
  const editActions: CardAction[] = [
    { label: 'Rename', icon: Pencil, onPress: () => setOpenSheet('rename') },
    { label: 'Delete', icon: Trash, onPress: () => setOpenSheet('delete'), isDestructive: true },
  ];

  return (
    <>
      <CardActions
        subject={collection.name}
        actions={cloud ? [shareAction, ...editActions] : editActions}
      />
      {openSheet === 'rename' && (
        <CollectionNameSheet collection={collection} onClose={closeSheet} />
      )}
      {openSheet === 'delete' && <DeleteCollectionSheet summary={summary} onClose={closeSheet} />}
    </>
  );
}
