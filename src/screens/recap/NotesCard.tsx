import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { StickyNote } from '@/components/StickyNote';
import { Tape } from '@/components/Tape';
import { spacing } from '@/theme';

/** Longer notes are set in the text face, which is easier to read at length. */
const MAX_HANDWRITTEN_LENGTH = 280;

export function NotesCard({ notes }: { notes: string }): ReactElement {
  return (
    <StickyNote style={styles.note}>
      <AppText role="heading" variant="overline" color="textSecondary">
        Notes
      </AppText>
      <AppText selectable variant={notes.length <= MAX_HANDWRITTEN_LENGTH ? 'handwriting' : 'body'}>
        {notes}
      </AppText>
      <Tape />
    </StickyNote>
  );
}

const styles = StyleSheet.create({
  note: { gap: spacing.sm },
});
