import type { LucideIcon } from 'lucide-react-native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';

import type { SyncPhase } from '@/domain/syncSummary';

interface PhasePresentation {
  icon: LucideIcon;
  title: string;
  explanation: string;
}

export const SYNC_PHASES: Record<SyncPhase, PhasePresentation> = {
  signedOut: {
    icon: CloudOff,
    title: 'Signed out',
    explanation: 'Your changes are saved on this phone, and sync when you sign in.',
  },
  offline: {
    icon: CloudOff,
    title: 'Offline',
    explanation: 'Your changes are saved on this phone, and sync when you’re back online.',
  },
  failed: {
    icon: CloudAlert,
    title: 'Needs attention',
    explanation: 'The cause of each is below. The rest of your journal keeps syncing.',
  },
  connecting: {
    icon: CloudDownload,
    title: 'Checking for changes',
    explanation: 'Bleacherbook keeps trying until the server answers. You can carry on meanwhile.',
  },
  uploading: {
    icon: CloudUpload,
    title: 'Syncing',
    explanation: 'If you close Bleacherbook, it carries on the next time you open it.',
  },
  synced: {
    icon: CloudCheck,
    title: 'Up to date',
    explanation: 'Your games, photos and favourites are in your account.',
  },
};
