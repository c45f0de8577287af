import { useNavigation } from '@react-navigation/native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { useServices } from '@/hooks/useServices';
import { useSyncState } from '@/hooks/useSyncState';
import { useSyncSummary } from '@/hooks/useSyncSummary';

import { BannerRow } from './BannerRow';
import { SYNC_PHASES } from './syncPhases';

/** Shows a notice until it is dismissed, and counts the unsent changes. Each opens the Sync screen. */
export function SyncBanner(): ReactElement | null {
  const { cloud } = useServices();
  const notice = useSyncState(state => state.notices.at(-1));
  const { phase, queueText } = useSyncSummary();
  const navigation = useNavigation();
  const openSyncStatus = (): void => navigation.navigate('SyncStatus');

  if (cloud === null) {
    return null;
  }
  return (
    <>
      {notice && (
        <BannerRow
          icon={TriangleAlert}
          text={notice.message}
          background="highlight"
          onPress={openSyncStatus}
        />
      )}
      {queueText && (
        <BannerRow
          icon={SYNC_PHASES[phase].icon}
          text={queueText}
          background={phase === 'failed' ? 'errorContainer' : 'surfaceMuted'}
          onPress={openSyncStatus}
        />
      )}
    </>
  );
}
