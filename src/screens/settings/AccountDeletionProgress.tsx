import type { ReactElement } from 'react';

import { ProgressPanel } from '@/components/ProgressPanel';

interface AccountDeletionProgressProps {
  /** The downloaded fraction of the user's images. At 1 the server is deleting the account. */
  progress: number | null;
  onCancel: () => void;
}

export function AccountDeletionProgress({
  progress,
  onCancel,
}: AccountDeletionProgressProps): ReactElement {
  return progress === 1 ? (
    <ProgressPanel title="Deleting your account" progress={null} />
  ) : (
    <ProgressPanel
      title="Downloading your journal"
      detail="Your account is deleted once every photo is on this phone."
      progress={progress}
      onCancel={onCancel}
    />
  );
}
