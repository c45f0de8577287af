import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ListRow } from '@/components/ListRow';
import { SYNC_PHASES } from '@/components/syncPhases';
import { useSyncSummary } from '@/hooks/useSyncSummary';

export function SyncStatusRow(): ReactElement {
  const { icon, title } = SYNC_PHASES[useSyncSummary().phase];
  const navigation = useNavigation();

  return (
    <ListRow
      title="Sync"
      subtitle={title}
      icon={icon}
      onPress={() => navigation.navigate('SyncStatus')}
    />
  );
}
