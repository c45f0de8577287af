import { useAccount } from '@/hooks/useAccount';
import { useConfirmation } from '@/hooks/useConfirmation';
import { useLongTask, type LongTaskState } from '@/hooks/useLongTask';
import { useServices } from '@/hooks/useServices';

interface AccountDeletion extends Omit<LongTaskState, 'runTask'> {
  confirmDeletion: () => Promise<void>;
}

export function useAccountDeletion(): AccountDeletion {
  const { deleteAccount } = useAccount();
  const { dialogs } = useServices();
  const confirmAction = useConfirmation();
  const { runTask, ...taskState } = useLongTask();

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Delete your account?',
      message:
        'Your own collections are downloaded to this phone and erased from the server, so the people you share them with lose them. You leave the collections that others share with you, and what you added stays there. This can’t be undone.',
      confirmLabel: 'Delete account',
    });
    if (isConfirmed) {
      await runTask('Couldn’t delete your account', async task => {
        await deleteAccount(task);
        dialogs.showDialog({
          title: 'Account deleted',
          message: 'Your own collections are still on this phone.',
          actions: [],
          cancelLabel: 'OK',
        });
      });
    }
  }

  return { ...taskState, confirmDeletion };
}
