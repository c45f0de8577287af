import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { PhotoCard } from '@/components/PhotoCard';
import { PhotoImage } from '@/components/PhotoImage';
import { Section } from '@/components/Section';
import type { Photo } from '@/domain/records';
import { spacing } from '@/theme';

export function TicketSection({ tickets }: { tickets: readonly Photo[] }): ReactElement {
  const navigation = useNavigation();

  function openViewer({ id, gameId }: Photo): void {
    navigation.navigate('PhotoViewer', { source: { kind: 'tickets', gameId }, photoId: id });
  }

  return (
    <Section title={tickets.length === 1 ? 'Ticket' : 'Tickets'}>
      <FlatList
        horizontal
        data={tickets}
        keyExtractor={ticket => ticket.id}
        renderItem={({ item, index }) => (
          <PhotoCard
            tilt={index % 2 === 0 ? 'right' : 'left'}
            aspectRatio={Math.max(1, item.width / item.height)}
            accessibilityLabel={`Open ticket ${index + 1} of ${tickets.length}`}
            onPress={() => openViewer(item)}
            style={styles.ticket}>
            <PhotoImage photo={item} size="thumbnail" contentFit="contain" />
          </PhotoCard>
        )}
        showsHorizontalScrollIndicator={false}
        style={styles.list}
        contentContainerStyle={styles.content}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  list: { margin: -spacing.lg, marginTop: -spacing.sm },
  content: { alignItems: 'flex-start', paddingHorizontal: spacing.sm, paddingVertical: spacing.lg },
  ticket: { width: 220, marginHorizontal: spacing.sm },
});
