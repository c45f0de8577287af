import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import type { ReactElement } from 'react';

import { formatCount } from '@/domain/text';
import { useAccount } from '@/hooks/useAccount';
import { useConfirmation } from '@/hooks/useConfirmation';
import { useSyncState } from '@/hooks/useSyncState';

import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { Notice } from '../Notice';

/** Offers a backup, then asks before the journal of the previous account is removed. */
export function OtherAccountCard(): ReactElement {
  const { cancelSignIn, switchAccount } = useAccount();
  const unsentCount = useSyncState(state => state.pendingCount + state.failedItems.length);
  const navigation = useNavigation();
  const confirmAction = useConfirmation();
  const lossWarning =
    unsentCount > 0
      ? `Without a backup, you will lose ${formatCount(unsentCount, 'change')} that never synced.`
      : null;

  async function confirmSwitch(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Remove this journal from the phone?',
      message: `Its games, photos and settings leave this phone. ${lossWarning ?? 'Its games and photos stay in the other account.'}`,
      confirmLabel: 'Remove and sign in',
    });
    if (isConfirmed) {
      await switchAccount();
    }
  }

  return (
    <Card>
      <AppText role="alert" aria-live="polite" variant="heading">
        This journal belongs to another account
      </AppText>
      <AppText color="textSecondary">
        To sign in with a different account, you have to remove the journal from this phone.
        Whatever has synced stays in the account it belongs to.
      </AppText>
      {lossWarning && <Notice tone="warning" message={lossWarning} />}
      <Button icon={Archive} label="Back up first" onPress={() => navigation.navigate('Backup')} />
      <Button variant="destructive" label="Remove the journal" onPress={confirmSwitch} />
      <Button variant="text" label="Cancel" onPress={cancelSignIn} />
    </Card>
  );
}
