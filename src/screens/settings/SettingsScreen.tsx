import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import BookImage from 'lucide-react-native/icons/book-image';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Info from 'lucide-react-native/icons/info';
import Star from 'lucide-react-native/icons/star';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { ScrollScreen } from '@/components/ScrollScreen';
import { Section } from '@/components/Section';
import { MAP_CREDIT } from '@/domain/map/mapCredit';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useJournal } from '@/hooks/useJournal';
import type { TabScreenProps } from '@/navigation/routes';

import { AccountSection } from './AccountSection';
import { BirthdayRow } from './BirthdayRow';
import { CsvExportRow } from './CsvExportRow';
import { GameReminderRow } from './GameReminderRow';
import { PhotoNotificationRow } from './PhotoNotificationRow';

export function SettingsScreen({ navigation }: TabScreenProps<'Settings'>): ReactElement {
  const { lastBackupAt } = useJournal('profile').profile;
  const { formatDateTime } = useDateFormat();
  const { navigate } = navigation;

  return (
    <ScrollScreen title="Settings">
      <AccountSection />
      <Section title="Your journal">
        <ListGroup>
          <ListRow title="Collections" icon={BookImage} onPress={() => navigate('Collections')} />
          <ListRow title="Favourites" icon={Star} onPress={() => navigate('Favorites')} />
          <ListRow
            title="Recently Deleted"
            icon={Trash}
            onPress={() => navigate('RecentlyDeleted')}
          />
          <BirthdayRow />
        </ListGroup>
      </Section>
      <Section title="Notifications">
        <ListGroup>
          <GameReminderRow />
          <PhotoNotificationRow />
        </ListGroup>
      </Section>
      <Section title="Backups and spreadsheets">
        <ListGroup>
          <ListRow
            title="Back up"
            subtitle={
              lastBackupAt ? `Last backup: ${formatDateTime(lastBackupAt)}` : 'No backup yet'
            }
            icon={Archive}
            onPress={() => navigate('Backup')}
          />
          <ListRow title="Restore" icon={ArchiveRestore} onPress={() => navigate('Restore')} />
          <ListRow
            title="Import a spreadsheet"
            icon={FileSpreadsheet}
            onPress={() => navigate('CsvImport')}
          />
          <CsvExportRow />
        </ListGroup>
      </Section>
      <Section title="Bleacherbook" footnote={MAP_CREDIT}>
        <ListGroup>
          <ListRow
            title="About"
            subtitle="Version, privacy and credits"
            icon={Info}
            onPress={() => navigate('About')}
          />
        </ListGroup>
      </Section>
    </ScrollScreen>
  );
}
