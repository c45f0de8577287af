import FolderOpen from 'lucide-react-native/icons/folder-open';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Notice } from '@/components/Notice';
import { ScrollScreen } from '@/components/ScrollScreen';
import type { StackScreenProps } from '@/navigation/routes';
import { ProgressScreen } from '@/screens/backup/ProgressScreen';
import { useRunningTaskGuard } from '@/screens/backup/useRunningTaskGuard';

import { BackupPreview } from './BackupPreview';
import { RestoreResult } from './RestoreResult';
import { useRestore } from './useRestore';

export function RestoreScreen({ navigation }: StackScreenProps<'Restore'>): ReactElement {
  const restore = useRestore();
  const { backup, summary, failure, isRunning, isRestoring } = restore;

  useRunningTaskGuard(isRunning && isRestoring, 'Stop restoring?');

  if (summary) {
    return (
      <ScrollScreen key="result" footer={<Button label="Done" onPress={navigation.goBack} />}>
        <RestoreResult summary={summary} />
      </ScrollScreen>
    );
  }
  if (isRunning) {
    const title = isRestoring ? 'Restoring your journal' : 'Checking the backup';
    return <ProgressScreen illustration="box" title={title} task={restore} />;
  }
  if (backup) {
    return (
      <ScrollScreen key="preview">
        <BackupPreview backup={backup} onRestore={restore.restoreBackup} />
        <Button label="Choose another file" variant="text" onPress={restore.pickBackup} />
      </ScrollScreen>
    );
  }
  return (
    <ScrollScreen
      footer={<Button label="Choose a backup" icon={FolderOpen} onPress={restore.pickBackup} />}>
      {failure && <Notice tone="error" {...failure} />}
      {isRestoring && !failure && (
        <Notice title="Restore cancelled" message="No game was changed." />
      )}
      <EmptyState
        illustration="box"
        title="Bring back your journal"
        message="Choose the .zip or .json file that Back up made. You’ll see what’s in it before anything changes."
      />
    </ScrollScreen>
  );
}
