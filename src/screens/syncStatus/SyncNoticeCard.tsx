import type { ReactElement } from 'react';

import { Notice } from '@/components/Notice';
import type { SyncNotice } from '@/domain/syncRecords';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useSyncState } from '@/hooks/useSyncState';

export function SyncNoticeCard({ notice }: { notice: SyncNotice }): ReactElement {
  const dismissNotice = useSyncState(state => state.dismissNotice);
  const { runAction } = useAsyncAction();

  return (
    <Notice
      tone="warning"
      message={notice.message}
      action={{
        label: 'Got it',
        onPress: () => runAction('Couldn’t dismiss the message', () => dismissNotice(notice.id)),
      }}
    />
  );
}
