import type { ReactElement } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { ScrollScreen } from '@/components/ScrollScreen';
import { SignInPrompt } from '@/components/signIn/SignInPrompt';
import { parseInvitationToken } from '@/domain/cloud/invitations';
import { useAccount } from '@/hooks/useAccount';
import type { StackScreenProps } from '@/navigation/routes';

import { InvitationLoader } from './InvitationLoader';
import { PasteLinkStep } from './PasteLinkStep';
import { RefusalStep } from './RefusalStep';

export function InvitationScreen({
  navigation,
  route,
}: StackScreenProps<'Invitation'>): ReactElement {
  const { status } = useAccount();

  if (status === 'unavailable') {
    return (
      <ScrollScreen>
        <EmptyState
          illustration="ticket"
          title="Sharing isn’t available"
          message="This version of Bleacherbook keeps your journal on this phone only, so it can’t open invitations."
          action={{ label: 'Go back', onPress: navigation.goBack }}
        />
      </ScrollScreen>
    );
  }
  if (!route.params) {
    return <PasteLinkStep onSubmit={link => navigation.setParams({ link })} />;
  }
  const token = parseInvitationToken(route.params.link);
  if (token === null) {
    return <RefusalStep reason="invitationMalformed" />;
  }
  if (status !== 'signedIn') {
    return (
      <ScrollScreen>
        <SignInPrompt
          illustration="people"
          title="You’ve been invited"
          message="Sign in to see the collection and who it’s from. Your own games sync to your account, and stay private."
        />
      </ScrollScreen>
    );
  }
  return <InvitationLoader key={token} token={token} />;
}
