import Crown from 'lucide-react-native/icons/crown';
import { useState, type ReactElement } from 'react';

import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';
import { INVITATION_VALIDITY_DAY_COUNT } from '@/domain/cloud/invitations';
import type { Collection } from '@/domain/records';
import { findOwnerParticipant, listInvitees } from '@/domain/sharing/participants';
import { ROLE_LABELS } from '@/domain/sharing/sharingText';
import { useJournal } from '@/hooks/useJournal';

import { ParticipantRow } from './ParticipantRow';
import { ParticipantSheet } from './ParticipantSheet';

interface ParticipantSectionProps {
  collection: Collection;
  isEditable: boolean;
}

export function ParticipantSection({
  collection,
  isEditable,
}: ParticipantSectionProps): ReactElement {
  const journal = useJournal('participants', 'profile');
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const invitees = listInvitees(journal, collection.id);
  const selectedInvitee = invitees.find(({ id }) => id === selectedId);
  const owner = findOwnerParticipant(journal, collection);

  return (
    <Section
      title="People"
      footnote={`Each invitation link admits one person and lasts ${INVITATION_VALIDITY_DAY_COUNT} days.`}>
      <ListGroup>
        {owner ? (
          <ParticipantRow participant={owner} />
        ) : (
          <ListRow title="You" subtitle={ROLE_LABELS.owner} icon={Crown} />
        )}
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
