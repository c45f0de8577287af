import { useState, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { DisplayLabelField } from '@/components/DisplayLabelField';
import { ScrollScreen } from '@/components/ScrollScreen';
import type { InvitationPreview } from '@/domain/cloud/invitations';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useDisplayLabelForm } from '@/hooks/useDisplayLabelForm';
import { useStores } from '@/hooks/useStores';

import { InvitationTicket } from './InvitationTicket';
import { JoinedStep } from './JoinedStep';

interface AcceptanceStepProps {
  token: string;
  preview: InvitationPreview;
}

export function AcceptanceStep({ token, preview }: AcceptanceStepProps): ReactElement {
  const { sharingActions } = useStores();
  const { control, submitLabel } = useDisplayLabelForm();
  const { isRunning, runAction } = useAsyncAction();
  const [collectionId, setCollectionId] = useState<string | null>(null);

  function acceptInvitation(displayLabel: string): Promise<void> {
    return runAction('Couldn’t join the collection', async () =>
      setCollectionId(await sharingActions.acceptInvitation({ token, displayLabel })),
    );
  }

  if (collectionId !== null) {
    return <JoinedStep collectionId={collectionId} collectionName={preview.collectionName} />;
  }
  return (
    <ScrollScreen
      footer={
        <Button
          label="Accept invitation"
          isBusy={isRunning}
          onPress={() => submitLabel(acceptInvitation)}
        />
      }>
      <InvitationTicket preview={preview} />
      <DisplayLabelField control={control} />
    </ScrollScreen>
  );
}
