import { useState, type ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import type { InvitedRole } from '@/domain/cloud/invitations';
import type { Participant } from '@/domain/records';
import { getParticipantDocumentId, isExpiredInvitation } from '@/domain/sharing/participants';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useConfirmation } from '@/hooks/useConfirmation';
import { useServices } from '@/hooks/useServices';
import { useStores } from '@/hooks/useStores';

import { RolePicker } from './RolePicker';

interface ParticipantSheetProps {
  participant: Participant;
  onClose: () => void;
}

const REVOCATION_CONFIRMATION = {
  title: 'Withdraw this invitation?',
  message: 'Nobody will be able to join with its link.',
  confirmLabel: 'Withdraw',
};

/** Changes the role of a participant or an invitation, or removes it. */
export function ParticipantSheet({ participant, onClose }: ParticipantSheetProps): ReactElement {
  const { sharingActions } = useStores();
  const { clock } = useServices();
  const confirmAction = useConfirmation();
  const roleChange = useAsyncAction();
  const removal = useAsyncAction();
  const [chosenRole, setChosenRole] = useState<InvitedRole | null>(null);
  const { collectionId, displayLabel } = participant;
  const reference = { collectionId, documentId: getParticipantDocumentId(participant) };
  const isInvitation = participant.status === 'invited';

  function changeRole(role: InvitedRole): void {
    roleChange.runAction('Couldn’t change the role', async () => {
      await sharingActions.setParticipantRole(reference, role);
      onClose();
    });
  }

  async function confirmRemoval(): Promise<void> {
    const removalConfirmation = {
      title: `Remove ${displayLabel}?`,
      message:
        'The collection leaves their phone the next time it syncs. The games and photos they added stay here.',
      confirmLabel: 'Remove',
    };
    const failureTitle = isInvitation
      ? 'Couldn’t withdraw the invitation'
      : `Couldn’t remove ${displayLabel}`;
    if (await confirmAction(isInvitation ? REVOCATION_CONFIRMATION : removalConfirmation)) {
      await removal.runAction(failureTitle, async () => {
        await sharingActions.removeParticipant(reference);
        onClose();
      });
    }
  }

  return (
    <Sheet title={isInvitation ? 'Invitation' : displayLabel} onClose={onClose}>
      {isExpiredInvitation(participant, clock.getTime()) ? (
        <AppText color="textSecondary">
          This link has expired. Withdraw it to take it off the list, and send a new one.
        </AppText>
      ) : (
        <>
          <RolePicker value={chosenRole ?? participant.role} onChange={setChosenRole} />
          <Button
            label="Save role"
            isBusy={roleChange.isRunning}
            isDisabled={chosenRole === null || chosenRole === participant.role}
            onPress={() => chosenRole && changeRole(chosenRole)}
          />
        </>
      )}
      <Button
        variant="destructive"
        label={isInvitation ? 'Withdraw invitation' : 'Remove from collection'}
        isBusy={removal.isRunning}
        onPress={confirmRemoval}
      />
    </Sheet>
  );
}
