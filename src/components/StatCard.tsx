import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/theme';

import { AppText } from './AppText';
import { StickyNote, type StickyNoteProps } from './StickyNote';

interface StatCardProps extends Pick<StickyNoteProps, 'tone' | 'tilt' | 'onPress' | 'style'> {
  value: string;
  label: string;
  detail?: string;
}

/** A note with one large figure. */
export function StatCard({ value, label, detail, ...noteProps }: StatCardProps): ReactElement {
  return (
    <StickyNote
      accessible
      aria-label={`${label}: ${value}`}
      accessibilityHint={detail}
      {...noteProps}>
      <AppText variant="display" numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </AppText>
      <View style={styles.labelRow}>
        <AppText variant="handwriting" style={styles.label}>
          {label}
        </AppText>
        {noteProps.onPress && <ChevronRight size={20} color={colors.text} />}
      </View>
      {detail ? (
        <AppText variant="caption" color="textSecondary">
          {detail}
        </AppText>
      ) : null}
    </StickyNote>
  );
}

const styles = StyleSheet.create({
  labelRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  label: { flexShrink: 1 },
});
