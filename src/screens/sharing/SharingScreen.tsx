import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Notice } from '@/components/Notice';
import { ScrollScreen } from '@/components/ScrollScreen';
import { SignInPrompt } from '@/components/signIn/SignInPrompt';
import { findDefaultCollection } from '@/domain/collections';
import { findShareableCollection } from '@/domain/sharing/findShareableCollection';
import { SHARING_OFFLINE_MESSAGE } from '@/domain/sharing/sharingText';
import { useAccount } from '@/hooks/useAccount';
import { useJournal } from '@/hooks/useJournal';
import { useSyncState } from '@/hooks/useSyncState';
import type { StackScreenProps } from '@/navigation/routes';

import { CollectionNote } from './CollectionNote';
import { InviteSheet } from './InviteSheet';
import { ParticipantSection } from './ParticipantSection';

export function SharingScreen({ navigation, route }: StackScreenProps<'Sharing'>): ReactElement {
  const journal = useJournal('collections', 'participants', 'profile');
  const { status } = useAccount();
  const isOnline = useSyncState(state => state.isOnline);
  const [isInviting, setIsInviting] = useState(false);
  const [openedCollection] = useState(journal.collections.get(route.params.collectionId));
  const collection = openedCollection && findShareableCollection(journal, openedCollection);

  if (!collection) {
    return (
      <ScrollScreen>
        <EmptyState
          illustration="box"
          title="This collection isn’t here"
          message="It was deleted, or it belongs to another account."
          action={{ label: 'Go back', onPress: navigation.goBack }}
        />
      </ScrollScreen>
    );
  }
  if (status !== 'signedIn') {
    return (
      <ScrollScreen>
        <SignInPrompt
          illustration="people"
          title="Sign in to share"
          message={`Keep “${collection.name}” together with family or friends. Only the people you invite can see it.`}
        />
      </ScrollScreen>
    );
  }
  return (
    <ScrollScreen
      footer={
        <Button
          icon={UserPlus}
          label="Invite someone"
          isDisabled={!isOnline}
          onPress={() => setIsInviting(true)}
        />
      }>
      {!isOnline && (
        <Notice tone="warning" title="You’re offline" message={SHARING_OFFLINE_MESSAGE} />
      )}
      <CollectionNote collection={collection} />
      {collection.id === findDefaultCollection(journal)?.id && (
        <Notice
          tone="warning"
          message="New games go here unless you choose another collection, so the people you invite see those too."
        />
      )}
      <ParticipantSection collection={collection} isEditable={isOnline} />
      {isInviting && (
        <InviteSheet collectionId={collection.id} onClose={() => setIsInviting(false)} />
      )}
    </ScrollScreen>
  );
}
