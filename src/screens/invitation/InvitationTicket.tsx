import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { TeamAvatar } from '@/components/TeamAvatar';
import { Ticket } from '@/components/Ticket';
import type { InvitationPreview } from '@/domain/cloud/invitations';
import { ROLE_DESCRIPTIONS, ROLE_LABELS } from '@/domain/sharing/sharingText';
import { spacing } from '@/theme';

export function InvitationTicket({ preview }: { preview: InvitationPreview }): ReactElement {
  const { collectionName, ownerLabel, role } = preview;

  return (
    <Ticket
      stub={
        <View accessible>
          <AppText variant="overline" color="textSecondary">
            Your role
          </AppText>
          <AppText variant="heading">{ROLE_LABELS[role]}</AppText>
          <AppText variant="caption" color="textSecondary">
            {ROLE_DESCRIPTIONS[role]}
          </AppText>
        </View>
      }>
      <View>
        <AppText variant="overline" color="primary">
          Admit one
        </AppText>
        <AppText role="heading" variant="title">
          {collectionName}
        </AppText>
      </View>
      <View style={styles.owner}>
        <TeamAvatar name={ownerLabel} size={32} />
        <AppText variant="handwriting" style={styles.ownerLabel}>
          {`Shared by ${ownerLabel}`}
        </AppText>
      </View>
    </Ticket>
  );
}

const styles = StyleSheet.create({
  owner: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  ownerLabel: { flex: 1 },
});
