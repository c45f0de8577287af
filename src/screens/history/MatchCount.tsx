import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { formatCount } from '@/domain/text';
import { spacing } from '@/theme';

interface MatchCountProps {
  gameCount: number;
  /** Set while a search or a filter is in use. */
  onClear?: () => void;
}

export function MatchCount({ gameCount, onClear }: MatchCountProps): ReactElement {
  return (
    <View style={styles.row}>
      <AppText aria-live="polite" variant="label" color="textSecondary">
        {`${formatCount(gameCount, 'game')} ${onClear ? 'found' : 'in your journal'}`}
      </AppText>
      {onClear && (
        <Button variant="text" label="Clear all" onPress={onClear} style={styles.clear} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    minHeight: spacing.xxl,
    paddingHorizontal: spacing.lg,
  },
  clear: { paddingHorizontal: 0 },
});
