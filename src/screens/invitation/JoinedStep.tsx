import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ScrollScreen } from '@/components/ScrollScreen';
import { useJournal } from '@/hooks/useJournal';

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
        message="Its games appear in your journal as they sync. One that someone else added counts in your stats once you turn on “I was there”."
      />
    </ScrollScreen>
  );
}
