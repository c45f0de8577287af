import type { InvitedRole } from '@/domain/cloud/invitations';
import { formatInvitationMessage } from '@/domain/sharing/sharingText';
import { useLongTask, type LongTaskState } from '@/hooks/useLongTask';
import { useServices } from '@/hooks/useServices';
import { useStores } from '@/hooks/useStores';

interface InvitationSender extends Pick<LongTaskState, 'isRunning' | 'failure'> {
  sendInvitation: (role: InvitedRole, displayLabel: string) => Promise<void>;
}

/** Creates an invitation and shares its link. An invitation that is not sent is revoked. */
export function useInvitationSender(collectionId: string, onFinish: () => void): InvitationSender {
  const { dialogs, shareSheet } = useServices();
  const { createInvitation, removeParticipant } = useStores().sharingActions;
  const { isRunning, failure, runTask } = useLongTask();

  /** Android can report a completed share as cancelled, so the user says whether it was sent. */
  async function shareMessage(message: string): Promise<boolean> {
    if (await shareSheet.shareText(message)) {
      return true;
    }
    const choice = await dialogs.showDialog({
      title: 'Did you send the link?',
      message: 'If you discard the invitation, its link stops working.',
      actions: [
        { value: 'discard', label: 'Discard invitation', isDestructive: true },
        { value: 'retry', label: 'Share again' },
      ],
      cancelLabel: 'I sent it',
    });
    return choice === 'retry' ? shareMessage(message) : choice === null;
  }

  function sendInvitation(role: InvitedRole, displayLabel: string): Promise<void> {
    return runTask('Couldn’t send the invitation', async ({ signal }) => {
      const request = { collectionId, role, displayLabel };
      const { collection, invitationId, link } = await createInvitation(request);
      const message = formatInvitationMessage(displayLabel, collection.name, link);
      let isSent = false;
      try {
        isSent = !signal.aborted && (await shareMessage(message));
      } finally {
        if (!isSent) {
          await removeParticipant({ collectionId: collection.id, documentId: invitationId });
        }
      }
      if (!signal.aborted) {
        onFinish();
      }
    });
  }

  return { isRunning, failure, sendInvitation };
}
