import type { CloudServices } from '@/api/CloudServices';
import type { PlatformServices } from '@/platform/PlatformServices';
import type { JournalStorage } from '@/storage/JournalStorage';

/** Everything that an entry point hands to `<App>`. */
export interface Services extends PlatformServices {
  /** Null in a build without a Firebase configuration, which is a complete offline journal. */
  cloud: CloudServices | null;
  /**
   * Defaults to one per mount of `<App>`. Android mounts it again when it recreates the activity, so a
   * phone passes one per process: a second would not see the writes and files still in flight.
   */
  journalStorage?: JournalStorage;
}
