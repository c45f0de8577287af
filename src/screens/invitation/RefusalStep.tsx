import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { RefusedError } from '@/api/cloudErrors';
import { EmptyState } from '@/components/EmptyState';
import { ScrollScreen } from '@/components/ScrollScreen';
import type { RefusalReason } from '@/domain/cloud/callables';

const REFUSAL_TITLES: Partial<Record<RefusalReason, string>> = {
  invitationMalformed: 'This link doesn’t work',
  invitationExpired: 'Invitation expired',
  invitationUsed: 'Invitation already used',
  invitationRevoked: 'Invitation withdrawn',
  alreadyParticipant: 'No need to join',
};

/** Explains why an invitation cannot be accepted. */
export function RefusalStep({ reason }: { reason: RefusalReason }): ReactElement {
  const { dispatch } = useNavigation();
  const action =
    reason === 'alreadyParticipant'
      ? {
          label: 'See your collections',
          onPress: () => dispatch(StackActions.popTo('Collections')),
        }
      : {
          label: 'Paste another link',
          onPress: () => dispatch(StackActions.replace('Invitation')),
        };

  return (
    <ScrollScreen>
      <EmptyState
        illustration="ticket"
        title={REFUSAL_TITLES[reason] ?? 'Couldn’t open the invitation'}
        message={new RefusedError(reason).message}
        action={action}
      />
    </ScrollScreen>
  );
}
