import Cake from 'lucide-react-native/icons/cake';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';

import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { UserFacingError } from '@/domain/errors';
import type { IsoDate } from '@/domain/records';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useJournal } from '@/hooks/useJournal';
import { useJournalActions } from '@/hooks/useJournalActions';
import { useServices } from '@/hooks/useServices';
import { useToday } from '@/hooks/useToday';

const MIN_BIRTHDAY = '1900-01-01';
const INITIAL_PICKER_DATE = '1990-01-01';

export function BirthdayRow(): ReactElement {
  const { birthday } = useJournal('profile').profile;
  const { updateProfile } = useJournalActions();
  const { DatePicker } = useServices();
  const { formatDate } = useDateFormat();
  const today = useToday();
  const { runAction } = useAsyncAction();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function saveBirthday(date: IsoDate | null): void {
    setIsPickerOpen(false);
    runAction('Couldn’t save your birthday', async () => {
      if (date !== null && date > today) {
        throw new UserFacingError('A birthday can’t be in the future.');
      }
      await updateProfile({ birthday: date });
    });
  }

  const clearButton = (
    <IconButton
      icon={X}
      label="Clear birthday"
      color="textSecondary"
      onPress={() => saveBirthday(null)}
    />
  );

  return (
    <>
      <ListRow
        title="Birthday"
        subtitle={birthday ? formatDate(birthday) : 'Adds your lifetime pace to Stats'}
        icon={Cake}
        trailing={birthday !== null && clearButton}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <DatePicker
          title="Birthday"
          initialDate={birthday ?? INITIAL_PICKER_DATE}
          minimumDate={MIN_BIRTHDAY}
          maximumDate={today}
          onConfirm={saveBirthday}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
