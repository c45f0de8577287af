import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { colors, spacing } from '@/theme';

import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';
import { ProgressBar } from './ProgressBar';

interface ProgressPanelProps {
  title: string;
  detail?: string;
  /** From 0 to 1, or null when the total is unknown. */
  progress: number | null;
  onCancel?: () => void;
}

export function ProgressPanel({
  title,
  detail,
  progress,
  onCancel,
}: ProgressPanelProps): ReactElement {
  return (
    <Card>
      <View style={styles.header}>
        {progress === null && (
          <ActivityIndicator
            accessible
            role="progressbar"
            accessibilityLabel={title}
            color={colors.primary}
          />
        )}
        <View style={styles.text}>
          <AppText variant="bodyStrong" aria-live="polite">
            {title}
          </AppText>
          {detail ? (
            <AppText variant="caption" color="textSecondary">
              {detail}
            </AppText>
          ) : null}
        </View>
        {onCancel && <Button variant="text" label="Cancel" onPress={onCancel} />}
      </View>
      {progress !== null && <ProgressBar progress={progress} label={title} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.md },
  text: { flexGrow: 1, flexBasis: 130 },
});
