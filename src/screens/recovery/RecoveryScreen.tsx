import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { EmptyState } from '@/components/EmptyState';
import { Notice } from '@/components/Notice';
import { ScrollScreen } from '@/components/ScrollScreen';
import { describeError } from '@/domain/errors';
import { BackupControls } from '@/screens/backup/BackupControls';
import { BackupOptions } from '@/screens/backup/BackupOptions';
import { BackupResult } from '@/screens/backup/BackupResult';
import { useBackupExport } from '@/screens/backup/useBackupExport';
import { spacing } from '@/theme';

interface RecoveryScreenProps {
  error: unknown;
  onRetry: () => void;
}

/** Replaces the navigator after a render error. It renders no record, since one may be the cause. */
export function RecoveryScreen({ error, onRetry }: RecoveryScreenProps): ReactElement {
  const backupExport = useBackupExport();
  const { summary, failure } = backupExport;

  return (
    <ScrollScreen title="Bleacherbook">
      <EmptyState
        illustration="box"
        title="That screen didn’t open"
        message="Your journal is still on this phone. Try again, or make a backup below."
        action={{ label: 'Try again', onPress: onRetry }}
      />
      <BackupOptions backupExport={backupExport} estimate={null} />
      {failure && <Notice tone="error" {...failure} />}
      {summary && <BackupResult summary={summary} />}
      <View style={styles.controls}>
        <BackupControls backupExport={backupExport} />
      </View>
      <AppText variant="caption" color="textSecondary" align="center" selectable>
        {describeError(error)}
      </AppText>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.sm },
});
