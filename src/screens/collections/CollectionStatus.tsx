import type { LucideIcon } from 'lucide-react-native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Crown from 'lucide-react-native/icons/crown';
import Eye from 'lucide-react-native/icons/eye';
import Lock from 'lucide-react-native/icons/lock';
import Pencil from 'lucide-react-native/icons/pencil';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CollectionSummary, SyncState } from '@/domain/collectionSummaries';
import type { Role } from '@/domain/records';
import { describeSharedStatus } from '@/domain/sharing/describeSharedStatus';
import { ROLE_LABELS } from '@/domain/sharing/sharingText';
import { useJournal } from '@/hooks/useJournal';
import { useServices } from '@/hooks/useServices';
import { spacing } from '@/theme';

import { StatusTag, type StatusTagProps } from './StatusTag';

const ROLE_ICONS: Record<Role, LucideIcon> = { owner: Crown, editor: Pencil, viewer: Eye };

const SYNC_STATE_TAGS: Record<SyncState, StatusTagProps> = {
  local: { label: 'On this phone', icon: Smartphone },
  synced: { label: 'Synced', icon: CloudCheck },
  pending: { label: 'Waiting to sync', icon: CloudUpload, background: 'highlight' },
  error: { label: 'Couldn’t sync', icon: CloudAlert, background: 'errorContainer' },
};

export function CollectionStatus({ summary }: { summary: CollectionSummary }): ReactElement {
  const { cloud } = useServices();
  const { collection, role, syncState } = summary;
  const journal = useJournal('collections', 'participants', 'profile');
  const sharedStatus = describeSharedStatus(journal, collection);

  return (
    <View style={styles.tags}>
      {collection.isShared ? (
        <StatusTag label={sharedStatus} icon={Users} background="primaryContainer" />
      ) : (
        <StatusTag label={sharedStatus} icon={Lock} />
      )}
      <StatusTag label={ROLE_LABELS[role]} icon={ROLE_ICONS[role]} />
      {cloud && <StatusTag {...SYNC_STATE_TAGS[syncState]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  tags: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
});
