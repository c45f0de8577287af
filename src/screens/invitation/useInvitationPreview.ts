import { useEffect, useState } from 'react';

import type { InvitationPreview } from '@/domain/cloud/invitations';
import { useStores } from '@/hooks/useStores';
import { useSyncState } from '@/hooks/useSyncState';

/** While the request is in flight, `preview` and `error` are both null. */
interface PreviewRequest {
  preview: InvitationPreview | null;
  error: Error | null;
  retryRequest: () => void;
}

/** Fetches the invitation, and again on each change of connectivity until it succeeds. */
export function useInvitationPreview(token: string): PreviewRequest {
  const { getInvitation } = useStores().sharingActions;
  const isOnline = useSyncState(state => state.isOnline);
  const [preview, setPreview] = useState<InvitationPreview | null>(null);
  const [error, setError] = useState<Error | null>(null);
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    let isLatest = true;
    if (preview === null) {
      setError(null);
      getInvitation(token).then(setPreview, cause => isLatest && setError(cause));
    }
    return () => {
      isLatest = false;
    };
  }, [getInvitation, isOnline, preview, retryCount, token]);

  return { preview, error, retryRequest: () => setRetryCount(retryCount + 1) };
}
