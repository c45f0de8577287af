import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { ListGroup } from '@/components/ListGroup';
import { Sheet } from '@/components/Sheet';
import type { Collection } from '@/domain/records';
import { findOwnerParticipant, listInvitees } from '@/domain/sharing/participants';
import { useJournal } from '@/hooks/useJournal';

import { ParticipantRow } from '../sharing/ParticipantRow';

interface MemberListSheetProps {
  collection: Collection;
  onClose: () => void;
}

/** Shows an editor or viewer who else can read the collection. */
export function MemberListSheet({ collection, onClose }: MemberListSheetProps): ReactElement {
  const journal = useJournal('participants');
  const owner = findOwnerParticipant(journal, collection);
  const invitees = listInvitees(journal, collection.id).filter(({ status }) => status === 'active');

  return (
    <Sheet title="People" onClose={onClose}>
      <AppText color="textSecondary">
        {`They see everything in “${collection.name}”. Only the owner can invite or remove someone.`}
      </AppText>
      <ListGroup>
        {owner && <ParticipantRow participant={owner} />}
        {invitees.map(invitee => (
          <ParticipantRow key={invitee.id} participant={invitee} />
        ))}
      </ListGroup>
    </Sheet>
  );
}
