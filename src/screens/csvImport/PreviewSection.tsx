import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { Section } from '@/components/Section';
import type { CsvGame } from '@/csv/CsvGame';
import { formatNumber } from '@/domain/text';
import { spacing } from '@/theme';

import { PreviewCard } from './PreviewCard';

/** Steps through `games`, which is not empty, and wraps around at either end. */
export function PreviewSection({ games }: { games: readonly CsvGame[] }): ReactElement {
  const [selectedIndex, setSelectedIndex] = useState(0);
  const index = selectedIndex % games.length;

  return (
    <Section title="Preview">
      <PreviewCard game={games[index]} />
      {games.length > 1 && (
        <View style={styles.pager}>
          <IconButton
            icon={ChevronLeft}
            label="Previous game"
            variant="surface"
            onPress={() => setSelectedIndex((index || games.length) - 1)}
          />
          <AppText
            aria-live="polite"
            variant="label"
            color="textSecondary"
            align="center"
            style={styles.position}>
            {`Game ${formatNumber(index + 1)} of ${formatNumber(games.length)}`}
          </AppText>
          <IconButton
            icon={ChevronRight}
            label="Next game"
            variant="surface"
            onPress={() => setSelectedIndex(index + 1)}
          />
        </View>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  pager: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  position: { flex: 1 },
});
