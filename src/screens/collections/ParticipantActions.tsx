import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactElement } from 'react';

import { CardActions } from '@/components/CardActions';
import type { Collection } from '@/domain/records';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useConfirmation } from '@/hooks/useConfirmation';
import { useServices } from '@/hooks/useServices';
import { useStores } from '@/hooks/useStores';

export function ParticipantActions({
  collection,
}: {
  collection: Collection;
}): ReactElement | null {
  const { cloud } = useServices();
  const { sharingActions } = useStores();
  const confirmAction = useConfirmation();
  const { isRunning, runAction } = useAsyncAction();

  function leaveCollection(): void {
    runAction('Couldn’t leave the collection', async () => {
      const isConfirmed = await confirmAction({
        title: `Leave “${collection.name}”?`,
        message:
          'Its games and photos, including the ones you added, leave your journal and stay with the others. You’ll need a new invitation to come back.',
        confirmLabel: 'Leave',
      });
      if (isConfirmed) {
        await sharingActions.leaveCollection(collection.id);
      }
    });
  }

  return (
    cloud && (
      <CardActions
        subject={collection.name}
        actions={[{ label: 'Leave', icon: LogOut, onPress: leaveCollection, isDestructive: true }]}
        isDisabled={isRunning}
      />
    )
  );
}
