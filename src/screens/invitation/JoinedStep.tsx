import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ListGroup } from '@/components/ListGroup';
import { ScrollScreen } from '@/components/ScrollScreen';
import { useJournal } from '@/hooks/useJournal';

import { PhotoNotificationRow } from '../settings/PhotoNotificationRow';

interface JoinedStepProps {
  collectionId: string;
  collectionName: string;
}

export function JoinedStep({ collectionId, collectionName }: JoinedStepProps): ReactElement {
  const isDownloaded = useJournal('collections').collections.has(collectionId);
  const navigation = useNavigation();

  function openHistory(): void {
    const params = { filter: { collectionId } };
    navigation.navigate('Tabs', { screen: 'History', params }, { pop: true });
  }

  return (
    <ScrollScreen
      footer={<Button label="See the games" isBusy={!isDownloaded} onPress={openHistory} />}>
      <EmptyState
        illustration="people"
        title={`You joined “${collectionName}”`}
        message="Turn on “I was there” on a game to count it in your stats."
      />
      <ListGroup>
        <PhotoNotificationRow />
      </ListGroup>
    </ScrollScreen>
  );
}
