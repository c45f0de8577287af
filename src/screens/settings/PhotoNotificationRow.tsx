import Images from 'lucide-react-native/icons/images';
import type { ReactElement } from 'react';

import { SwitchRow } from '@/components/SwitchRow';
import { useAccount } from '@/hooks/useAccount';
import { useJournal } from '@/hooks/useJournal';
import { useStores } from '@/hooks/useStores';

import { NotificationSwitchRow } from './NotificationSwitchRow';

export function PhotoNotificationRow(): ReactElement | null {
  const { profile } = useJournal('profile');
  const { status } = useAccount();
  const { setPhotoNotifications } = useStores().sharingActions;
  const rowProps = { title: 'Shared photos', icon: Images, onValueChange: setPhotoNotifications };

  if (status === 'unavailable') {
    return null;
  }
  return status === 'signedIn' ? (
    <NotificationSwitchRow
      {...rowProps}
      subtitle="Tells you who added photos, next time the app is open"
      value={profile.notifyOnSharedPhotos}
    />
  ) : (
    <SwitchRow
      {...rowProps}
      subtitle="Sign in to be told when someone adds photos to a shared collection"
      value={false}
      isDisabled
    />
  );
}
