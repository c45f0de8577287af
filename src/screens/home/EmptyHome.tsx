import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { useBottomClearance } from '@/hooks/useBottomClearance';

export function EmptyHome(): ReactElement {
  const navigation = useNavigation();
  const bottomClearance = useBottomClearance();

  return (
    <ScrollView contentContainerStyle={[styles.content, { paddingBottom: bottomClearance }]}>
      <EmptyState
        illustration="stadium"
        title="Keep every game day"
        message="The score, the photos and the story of the day, in a private scrapbook that needs no account."
        action={{ label: 'Log your first game', onPress: () => navigation.navigate('GameEditor') }}
        secondaryAction={{
          label: 'Import a spreadsheet',
          onPress: () => navigation.navigate('CsvImport'),
        }}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
