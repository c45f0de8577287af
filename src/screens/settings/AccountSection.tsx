import UserX from 'lucide-react-native/icons/user-x';
import type { ReactElement } from 'react';

import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { Section } from '@/components/Section';
import { SignInPrompt } from '@/components/signIn/SignInPrompt';
import { useAccount } from '@/hooks/useAccount';

import { AccountDeletionProgress } from './AccountDeletionProgress';
import { SignOutRow } from './SignOutRow';
import { SyncStatusRow } from './SyncStatusRow';
import { useAccountDeletion } from './useAccountDeletion';

export function AccountSection(): ReactElement | null {
  const { status } = useAccount();
  const deletion = useAccountDeletion();

  function renderContent(): ReactElement {
    if (deletion.isRunning) {
      return (
        <AccountDeletionProgress progress={deletion.progress} onCancel={deletion.cancelTask} />
      );
    }
    if (status !== 'signedIn') {
      return (
        <SignInPrompt
          title="Sync and share"
          message="Sign in to see your journal on your other devices and to share collections. Everything else works without an account."
        />
      );
    }
    return (
      <>
        <ListGroup>
          <SyncStatusRow />
          <SignOutRow />
          <ListRow
            title="Delete account"
            icon={UserX}
            isDestructive
            onPress={deletion.confirmDeletion}
          />
        </ListGroup>
        {deletion.failure && <Notice tone="error" {...deletion.failure} />}
      </>
    );
  }

  return status === 'unavailable' ? null : <Section title="Account">{renderContent()}</Section>;
}
