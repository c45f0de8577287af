import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { StickyNote } from '@/components/StickyNote';
import type { Venue } from '@/domain/records';
import { formatCount } from '@/domain/text';
import { spacing } from '@/theme';

interface NewVenuesNoteProps {
  venues: readonly Venue[];
}

const MAX_NAME_COUNT = 3;

export function NewVenuesNote({ venues }: NewVenuesNoteProps): ReactElement {
  const names = venues
    .slice(0, MAX_NAME_COUNT)
    .map(venue => venue.name)
    .join(', ');
  const remainingCount = venues.length - MAX_NAME_COUNT;

  return (
    <StickyNote accessible tilt="right" style={styles.note}>
      <AppText variant="overline">{formatCount(venues.length, 'new venue')}</AppText>
      <AppText variant="handwriting" numberOfLines={3}>
        {remainingCount > 0 ? `${names} and ${remainingCount} more` : names}
      </AppText>
    </StickyNote>
  );
}

const styles = StyleSheet.create({
  note: { paddingVertical: spacing.md },
});
