import LogOut from 'lucide-react-native/icons/log-out';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';

import { CardActions, type CardAction } from '@/components/CardActions';
import type { Collection } from '@/domain/records';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useConfirmation } from '@/hooks/useConfirmation';
import { useServices } from '@/hooks/useServices';
import { useStores } from '@/hooks/useStores';

import { MemberListSheet } from './MemberListSheet';

export function ParticipantActions({
  collection,
}: {
  collection: Collection;
}): ReactElement | null {
  const { cloud } = useServices();
  const { sharingActions } = useStores();
  const confirmAction = useConfirmation();
  const { isRunning, runAction } = useAsyncAction();
  const [isMemberListOpen, setIsMemberListOpen] = useState(false);

  async function leaveCollection(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: `Leave “${collection.name}”?`,
      message:
        'Its games and photos, including the ones you added, leave your journal and stay with the others. You’ll need a new invitation to come back.',
      confirmLabel: 'Leave',
    });
    if (isConfirmed) {
      await runAction('Couldn’t leave the collection', () =>
        sharingActions.leaveCollection(collection.id),
      );
    }
  }

  const actions: CardAction[] = [
    { label: 'People', icon: Users, onPress: () => setIsMemberListOpen(true) },
    {
      label: isRunning ? 'Leaving…' : 'Leave',
      icon: LogOut,
      onPress: leaveCollection,
      isDestructive: true,
    },
  ];

  return (
    cloud && (
      <>
        <CardActions subject={collection.name} actions={actions} isDisabled={isRunning} />
        {isMemberListOpen && (
          <MemberListSheet collection={collection} onClose={() => setIsMemberListOpen(false)} />
        )}
      </>
    )
  );
}
