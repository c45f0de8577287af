import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';

import { useJournal } from '@/hooks/useJournal';
import { useJournalActions } from '@/hooks/useJournalActions';
import { useServices } from '@/hooks/useServices';

import { NotificationSwitchRow } from './NotificationSwitchRow';

export function GameReminderRow(): ReactElement {
  const { profile } = useJournal('profile');
  const { updateProfile } = useJournalActions();
  const { localNotifications } = useServices();

  async function setReminder(notifyOnGameDay: boolean): Promise<boolean> {
    if (notifyOnGameDay && !(await localNotifications.requestPermission())) {
      return false;
    }
    await updateProfile({ notifyOnGameDay });
    return true;
  }

  return (
    <NotificationSwitchRow
      title="Game-day reminder"
      subtitle="Asks for the score and photos on the evening of a game you logged ahead"
      icon={Bell}
      value={profile.notifyOnGameDay}
      onValueChange={setReminder}
    />
  );
}
