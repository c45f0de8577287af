import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactElement } from 'react';

import { ListRow } from '@/components/ListRow';
import { useAccount } from '@/hooks/useAccount';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useConfirmation } from '@/hooks/useConfirmation';

export function SignOutRow(): ReactElement {
  const { signOut } = useAccount();
  const confirmAction = useConfirmation();
  const { runAction } = useAsyncAction();

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Sign out?',
      message:
        'Your journal stays on this phone. Changes that haven’t synced, and photos that haven’t downloaded, wait until you sign in again.',
      confirmLabel: 'Sign out',
    });
    if (isConfirmed) {
      await signOut();
    }
  }

  return (
    <ListRow
      title="Sign out"
      icon={LogOut}
      hasChevron={false}
      onPress={() => runAction('Couldn’t sign out', confirmSignOut)}
    />
  );
}
