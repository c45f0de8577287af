import Merge from 'lucide-react-native/icons/merge';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';

import type { OpenedBackup } from '@/backup/openBackup';
import type { RestoreMode } from '@/backup/RestoreSummary';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { Section } from '@/components/Section';
import { formatCount } from '@/domain/text';
import { useDateFormat } from '@/hooks/useDateFormat';
import { ContentCounts } from '@/screens/backup/ContentCounts';

const NO_BREAK_SPACE = '\u00a0';

interface BackupPreviewProps {
  backup: OpenedBackup;
  onRestore: (mode: RestoreMode) => void;
}

export function BackupPreview({ backup, onRestore }: BackupPreviewProps): ReactElement {
  const { formatDateTime } = useDateFormat();
  const { manifest, imagePaths } = backup;
  const absentImageCount = manifest.photos.length - imagePaths.size;
  const otherCounts = [
    formatCount(manifest.collections.length, 'collection'),
    formatCount(manifest.teams.length, 'team'),
    formatCount(manifest.leagues.length, 'league'),
    formatCount(manifest.venues.length, 'venue'),
  ];

  return (
    <>
      <Section
        title={`Made ${formatDateTime(manifest.createdAt)}`}
        footnote={otherCounts.map(text => text.replace(' ', NO_BREAK_SPACE)).join(' · ')}>
        <ContentCounts gameCount={manifest.games.length} photoCount={imagePaths.size} />
      </Section>
      {absentImageCount > 0 && (
        <Notice
          tone="warning"
          message={`${formatCount(absentImageCount, 'photo was', 'photos were')} left out of this backup. Any that aren’t in your journal now will show a placeholder.`}
        />
      )}
      <Section title="How to restore it">
        <ListGroup>
          <ListRow
            title="Merge"
            subtitle="Keep your journal, and add what’s missing or newer."
            icon={Merge}
            onPress={() => onRestore('merge')}
          />
          <ListRow
            title="Replace"
            subtitle="Erase this phone’s journal and use the backup instead."
            icon={RotateCcw}
            isDestructive
            hasChevron
            onPress={() => onRestore('replace')}
          />
        </ListGroup>
      </Section>
    </>
  );
}
