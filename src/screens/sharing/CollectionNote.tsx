import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { StickyNote } from '@/components/StickyNote';
import { Tape } from '@/components/Tape';
import type { Collection } from '@/domain/records';
import { spacing } from '@/theme';

export function CollectionNote({ collection }: { collection: Collection }): ReactElement {
  return (
    <StickyNote tone="green" tilt="left" style={styles.note}>
      <Tape />
      <AppText variant="overline" color="onPrimaryContainer">
        {collection.isShared ? 'Shared by invitation' : 'Private'}
      </AppText>
      <AppText role="heading" variant="title">
        {collection.name}
      </AppText>
      <AppText variant="caption">
        People you invite see every game in this collection, with its notes, photos and tickets. The
        rest of your journal stays private.
      </AppText>
    </StickyNote>
  );
}

const styles = StyleSheet.create({
  note: { gap: spacing.xs, marginTop: spacing.xs, paddingTop: spacing.xl },
});
