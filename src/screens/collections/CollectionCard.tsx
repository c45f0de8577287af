import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import type { CollectionSummary } from '@/domain/collectionSummaries';
import { formatCount } from '@/domain/text';

import { CollectionCover } from './CollectionCover';
import { CollectionStatus } from './CollectionStatus';
import { OwnerActions } from './OwnerActions';
import { ParticipantActions } from './ParticipantActions';

export function CollectionCard({ summary }: { summary: CollectionSummary }): ReactElement {
  const navigation = useNavigation();
  const { collection, role, gameCount, photoCount } = summary;

  function openHistory(): void {
    const filter = { collectionId: collection.id };
    navigation.navigate('Tabs', { screen: 'History', params: { filter } }, { pop: true });
  }

  return (
    <Card isPadded={false}>
      <ListRow
        title={collection.name}
        subtitle={`${formatCount(gameCount, 'game')} · ${formatCount(photoCount, 'photo')}`}
        leading={<CollectionCover photo={summary.coverPhoto} />}
        onPress={openHistory}
      />
      <CollectionStatus summary={summary} />
      {role === 'owner' ? (
        <OwnerActions summary={summary} />
      ) : (
        <ParticipantActions collection={collection} />
      )}
    </Card>
  );
}
