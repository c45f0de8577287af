import Crown from 'lucide-react-native/icons/crown';
import { useState, type ReactElement } from 'react';

import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';
import { TeamAvatar } from '@/components/TeamAvatar';
import { INVITATION_VALIDITY_DAY_COUNT } from '@/domain/cloud/invitations';
import { listInvitees, suggestDisplayLabel } from '@/domain/sharing/participants';
import { useJournal } from '@/hooks/useJournal';

import { ParticipantRow } from './ParticipantRow';
import { ParticipantSheet } from './ParticipantSheet';

interface ParticipantSectionProps {
  collectionId: string;
  isEditable: boolean;
}

export function ParticipantSection({
  collectionId,
  isEditable,
}: ParticipantSectionProps): ReactElement {
  const journal = useJournal('participants', 'profile');
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const invitees = listInvitees(journal, collectionId);
  const selectedInvitee = invitees.find(({ id }) => id === selectedId);
  const ownerLabel = suggestDisplayLabel(journal, collectionId);

  return (
    <Section
      title="People"
      footnote={`Each invitation link admits one person and lasts ${INVITATION_VALIDITY_DAY_COUNT} days.`}>
      <ListGroup>
        <ListRow
          title={ownerLabel ? `${ownerLabel} (you)` : 'You'}
          subtitle="Owner"
          icon={Crown}
          leading={ownerLabel ? <TeamAvatar name={ownerLabel} /> : undefined}
        />
        {invitees.map(invitee => (
          <ParticipantRow
            key={invitee.id}
            participant={invitee}
            onPress={isEditable ? () => setSelectedId(invitee.id) : undefined}
          />
        ))}
      </ListGroup>
      {selectedInvitee && (
        <ParticipantSheet participant={selectedInvitee} onClose={() => setSelectedId(null)} />
      )}
    </Section>
  );
}
