import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { AppText } from './AppText';

interface CountHeadingProps {
  title: string;
  countLabel: string;
}

/** Heads a group of list items, with their number in handwriting. */
export function CountHeading({ title, countLabel }: CountHeadingProps): ReactElement {
  return (
    <View style={styles.row}>
      <AppText role="heading" variant="heading">
        {title}
      </AppText>
      <AppText variant="handwriting" color="textSecondary">
        {countLabel}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
});
