import type { PlatformServices } from '@/platform/PlatformServices';
import type { JournalStorage } from '@/storage/JournalStorage';

export interface BackupContext {
  services: Pick<PlatformServices, 'archiver' | 'clock' | 'fileSystem'>;
  storage: JournalStorage;
}
