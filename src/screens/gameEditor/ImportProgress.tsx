import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { ProgressBar } from '@/components/ProgressBar';
import { MIN_TOUCH_SIZE, spacing } from '@/theme';

import type { PhotoImport } from './usePhotoImport';

export function ImportProgress({ photoImport }: { photoImport: PhotoImport }): ReactElement | null {
  const { isImporting, progress, stopImport } = photoImport;
  // The system picker closes before it has copied a large selection.
  const label = progress
    ? `Adding photo ${progress.imageIndex + 1} of ${progress.imageCount}`
    : 'Getting your photos';

  return isImporting ? (
    <View style={styles.row}>
      <View style={styles.status}>
        <AppText variant="label">{label}</AppText>
        <ProgressBar
          label={label}
          progress={progress ? progress.imageIndex / progress.imageCount : 0}
        />
      </View>
      {progress && (
        <Button
          variant="text"
          label="Stop"
          accessibilityLabel="Stop adding photos"
          onPress={stopImport}
        />
      )}
    </View>
  ) : null;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: MIN_TOUCH_SIZE },
  status: { flex: 1, gap: spacing.xs },
});
