import FileText from 'lucide-react-native/icons/file-text';
import Images from 'lucide-react-native/icons/images';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { BackupEstimate } from '@/backup/estimateBackup';
import { Card } from '@/components/Card';
import { OptionRow } from '@/components/OptionRow';
import { Section } from '@/components/Section';
import { disabledStyle, spacing } from '@/theme';

import { describeArchive, describeManifest } from './backupText';
import type { BackupExport } from './useBackupExport';

interface BackupOptionsProps {
  backupExport: BackupExport;
  estimate: BackupEstimate | null;
}

export function BackupOptions({ backupExport, estimate }: BackupOptionsProps): ReactElement {
  const { includesPhotos, setIncludesPhotos, isRunning } = backupExport;

  return (
    <Section title="Make a backup">
      <Card
        role="radiogroup"
        aria-label="Kind of backup"
        isPadded={false}
        style={[styles.card, isRunning && styles.disabled]}>
        <OptionRow
          option={{ label: 'With photos', description: describeArchive(estimate), icon: Images }}
          isSelected={includesPhotos}
          onPress={() => setIncludesPhotos(true)}
        />
        <OptionRow
          option={{
            label: 'Without photos',
            description: describeManifest(estimate),
            icon: FileText,
          }}
          isSelected={!includesPhotos}
          onPress={() => setIncludesPhotos(false)}
        />
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.sm },
  disabled: { ...disabledStyle, pointerEvents: 'none' },
});
