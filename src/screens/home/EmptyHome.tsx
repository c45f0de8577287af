import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { EmptyStateScrollView } from '@/components/EmptyStateScrollView';

export function EmptyHome(): ReactElement {
  const { navigate } = useNavigation();

  return (
    <EmptyStateScrollView>
      <EmptyState
        illustration="stadium"
        title="Keep every game day"
        message="The score, the photos and the story of the day, in a private scrapbook that needs no account."
        action={{ label: 'Log your first game', onPress: () => navigate('GameEditor') }}
        secondaryActions={[
          { label: 'Import a spreadsheet', onPress: () => navigate('CsvImport') },
          { label: 'Restore a backup', onPress: () => navigate('Restore') },
        ]}
      />
    </EmptyStateScrollView>
  );
}
