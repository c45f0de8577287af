import type { ReactElement } from 'react';

import type { BackupSummary } from '@/backup/writeBackup';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { Section } from '@/components/Section';
import { formatByteCount } from '@/domain/byteCounts';

import { listBackupOmissions, listBackupWarnings } from './backupText';
import { ContentCounts } from './ContentCounts';
import { ResultHeading } from './ResultHeading';

export function BackupResult({ summary }: { summary: BackupSummary }): ReactElement {
  const warnings = listBackupWarnings(summary);
  const omissions = listBackupOmissions(summary);

  return (
    <>
      <ResultHeading
        title="Backup made"
        message={`The file is ${formatByteCount(summary.byteCount)}. Keep a copy somewhere other than this phone.`}
      />
      {warnings.length > 0 && (
        <Notice tone="warning" title="It isn’t complete" message={warnings.join(' ')} />
      )}
      <ContentCounts gameCount={summary.gameCount} photoCount={summary.imageCount} />
      {omissions.length > 0 && (
        <Section title="Left out">
          <Card>
            {omissions.map(omission => (
              <AppText key={omission}>{omission}</AppText>
            ))}
          </Card>
        </Section>
      )}
    </>
  );
}
