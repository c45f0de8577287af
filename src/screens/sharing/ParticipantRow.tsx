import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListRow } from '@/components/ListRow';
import { TeamAvatar } from '@/components/TeamAvatar';
import { getInvitationExpiry } from '@/domain/cloud/invitations';
import type { Participant } from '@/domain/records';
import { isExpiredInvitation } from '@/domain/sharing/participants';
import { ROLE_LABELS } from '@/domain/sharing/sharingText';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useJournal } from '@/hooks/useJournal';
import { useServices } from '@/hooks/useServices';
import { colors, radius } from '@/theme';

interface ParticipantRowProps {
  participant: Participant;
  onPress?: () => void;
}

export function ParticipantRow({ participant, onPress }: ParticipantRowProps): ReactElement {
  const { clock } = useServices();
  const { formatDateTime } = useDateFormat();
  const { profile } = useJournal('profile');
  const { displayLabel, invitedAt, role, status, userId } = participant;

  if (status === 'active') {
    return (
      <ListRow
        title={userId === profile.accountUserId ? `${displayLabel} (you)` : displayLabel}
        subtitle={role === 'owner' ? ROLE_LABELS.owner : `${ROLE_LABELS[role]} · Joined`}
        leading={<TeamAvatar name={displayLabel} />}
        onPress={onPress}
      />
    );
  }

  // An invitation has no name, so its time tells it from the others.
  const expiryLabel = formatDateTime(new Date(getInvitationExpiry(invitedAt)).toISOString());
  const isExpired = isExpiredInvitation(participant, clock.getTime());
  return (
    <ListRow
      title={isExpired ? 'Expired invitation' : 'Open invitation'}
      subtitle={`${ROLE_LABELS[role]} · ${isExpired ? 'Expired' : 'Expires'} ${expiryLabel}`}
      leading={
        <View style={styles.envelope}>
          <Mail size={20} color={colors.textSecondary} />
        </View>
      }
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  envelope: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 40,
    height: 40,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.borderStrong,
    borderRadius: radius.full,
  },
});
