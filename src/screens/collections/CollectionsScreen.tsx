import Link from 'lucide-react-native/icons/link';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ScrollScreen } from '@/components/ScrollScreen';
import { summarizeCollections } from '@/domain/collectionSummaries';
import { useJournal } from '@/hooks/useJournal';
import { useServices } from '@/hooks/useServices';
import type { StackScreenProps } from '@/navigation/routes';

import { CollectionCard } from './CollectionCard';
import { CollectionNameSheet } from './CollectionNameSheet';

export function CollectionsScreen({ navigation }: StackScreenProps<'Collections'>): ReactElement {
  const journal = useJournal(
    'activeGames',
    'games',
    'photosByGameId',
    'syncQueue',
    'collections',
    'participants',
    'profile',
  );
  const { cloud } = useServices();
  const summaries = useMemo(() => summarizeCollections(journal), [journal]);
  const [isCreating, setIsCreating] = useState(false);

  return (
    <ScrollScreen
      footer={<Button icon={Plus} label="New collection" onPress={() => setIsCreating(true)} />}>
      {summaries.length === 0 && (
        <EmptyState
          illustration="photos"
          title="No collections yet"
          message="Keep a season, a road trip or the days out with your family together in one place."
        />
      )}
      {summaries.map(summary => (
        <CollectionCard key={summary.collection.id} summary={summary} />
      ))}
      {cloud && (
        <Button
          variant="text"
          icon={Link}
          label="Join with a link"
          onPress={() => navigation.navigate('Invitation')}
        />
      )}
      {isCreating && <CollectionNameSheet onClose={() => setIsCreating(false)} />}
    </ScrollScreen>
  );
}
