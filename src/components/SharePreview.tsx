import Share from 'lucide-react-native/icons/share';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useServices } from '@/hooks/useServices';
import { colors, spacing } from '@/theme';

import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';
import { ScrollScreen } from './ScrollScreen';

interface SharePreviewProps {
  /** The content of the picture, which adds its backdrop and signature. */
  children: ReactNode;
  /** Shown under the picture and left out of it. */
  controls?: ReactNode;
}

/** A screen that previews `children`, captures them as a PNG and opens the share sheet. */
export function SharePreview({ children, controls }: SharePreviewProps): ReactElement {
  const { viewCapture, shareSheet } = useServices();
  const { isRunning, runAction } = useAsyncAction();
  const pictureRef = useRef<View>(null);

  async function sharePicture(): Promise<void> {
    if (pictureRef.current) {
      await shareSheet.shareFile(await viewCapture.captureView(pictureRef.current), 'image/png');
    }
  }

  return (
    <ScrollScreen
      footer={
        <Button
          label="Share picture"
          icon={Share}
          isBusy={isRunning}
          onPress={() => runAction('Couldn’t share the picture', sharePicture)}
        />
      }>
      <Card isPadded={false}>
        <View
          ref={pictureRef}
          role="group"
          aria-label="Picture to share"
          collapsable={false}
          style={styles.picture}>
          {children}
          <AppText variant="handwriting" color="onPrimary" align="center">
            From my Bleacherbook
          </AppText>
        </View>
      </Card>
      {controls}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  // A transparent PNG shows as black in many receiving apps.
  picture: { gap: spacing.md, padding: spacing.lg, backgroundColor: colors.primary },
});
