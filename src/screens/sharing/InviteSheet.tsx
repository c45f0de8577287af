import Send from 'lucide-react-native/icons/send';
import { useState, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { DisplayLabelField } from '@/components/DisplayLabelField';
import { Notice } from '@/components/Notice';
import { Sheet } from '@/components/Sheet';
import type { InvitedRole } from '@/domain/cloud/invitations';
import { useDisplayLabelForm } from '@/hooks/useDisplayLabelForm';

import { RolePicker } from './RolePicker';
import { useInvitationSender } from './useInvitationSender';

interface InviteSheetProps {
  collectionId: string;
  onClose: () => void;
}

export function InviteSheet({ collectionId, onClose }: InviteSheetProps): ReactElement {
  const [role, setRole] = useState<InvitedRole>('viewer');
  const { control, submitLabel } = useDisplayLabelForm(collectionId);
  const { isRunning, failure, sendInvitation } = useInvitationSender(collectionId, onClose);

  return (
    <Sheet
      title="Invite someone"
      onClose={onClose}
      footer={
        <>
          {failure && <Notice tone="error" {...failure} />}
          <Button
            icon={Send}
            label="Send a link"
            isBusy={isRunning}
            onPress={() => submitLabel(displayLabel => sendInvitation(role, displayLabel))}
          />
        </>
      }>
      <DisplayLabelField control={control} />
      <RolePicker value={role} onChange={setRole} />
    </Sheet>
  );
}
