import type { ReactElement } from 'react';

import { RefusedError } from '@/api/cloudErrors';
import { EmptyState } from '@/components/EmptyState';
import { ProgressPanel } from '@/components/ProgressPanel';
import { ScrollScreen } from '@/components/ScrollScreen';
import { describeError } from '@/domain/errors';

import { AcceptanceStep } from './AcceptanceStep';
import { RefusalStep } from './RefusalStep';
import { useInvitationPreview } from './useInvitationPreview';

export function InvitationLoader({ token }: { token: string }): ReactElement {
  const { preview, error, retryRequest } = useInvitationPreview(token);

  if (preview) {
    return <AcceptanceStep token={token} preview={preview} />;
  }
  if (error instanceof RefusedError) {
    return <RefusalStep reason={error.reason} />;
  }
  return (
    <ScrollScreen>
      {error ? (
        <EmptyState
          illustration="ticket"
          title="Couldn’t open the invitation"
          message={describeError(error)}
          action={{ label: 'Try again', onPress: retryRequest }}
        />
      ) : (
        <ProgressPanel title="Opening the invitation" progress={null} />
      )}
    </ScrollScreen>
  );
}
