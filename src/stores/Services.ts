import type { CloudServices } from '@/api/CloudServices';
import type { PlatformServices } from '@/platform/PlatformServices';

/** Everything that an entry point hands to `<App>`. */
export interface Services extends PlatformServices {
  /** Null in a build without a Firebase configuration, which is a complete offline journal. */
  cloud: CloudServices | null;
}
