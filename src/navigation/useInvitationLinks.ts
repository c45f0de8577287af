import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { INVITATION_APP_LINK_PREFIX, parseInvitationToken } from '@/domain/cloud/invitations';
import { useServices } from '@/hooks/useServices';

/** Opens each invitation link, including a truncated one, which the screen explains. */
export function useInvitationLinks(): void {
  const { deepLinks } = useServices();
  const navigation = useNavigation();

  useEffect(
    () =>
      deepLinks.subscribeToUrls(link => {
        if (link.startsWith(INVITATION_APP_LINK_PREFIX) || parseInvitationToken(link) !== null) {
          navigation.navigate('Invitation', { link });
        }
      }),
    [deepLinks, navigation],
  );
}
