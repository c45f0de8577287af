import { Children, isValidElement, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/theme';

import { Card } from './Card';

/** A card of rows with a divider between each pair. */
export function ListGroup({ children }: PropsWithChildren): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);

  return (
    <Card isPadded={false}>
      {rows.map((row, index) => (
        <View key={row.key} style={styles.row}>
          {row}
          {index > 0 && <View style={styles.divider} />}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  // A row that renders nothing has no height, which clips its divider.
  row: { overflow: 'hidden' },
  divider: {
    position: 'absolute',
    top: 0,
    width: '100%',
    height: 1,
    backgroundColor: colors.border,
  },
});
