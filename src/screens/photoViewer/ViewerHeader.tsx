import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { FavoritePhotoButton } from '@/components/FavoritePhotoButton';
import { IconButton } from '@/components/IconButton';
import type { Photo } from '@/domain/records';
import { MIN_TOUCH_SIZE } from '@/theme';

import { useLivePhoto } from './useLivePhoto';
import { ViewerBar } from './ViewerBar';

interface ViewerHeaderProps {
  photo: Photo;
  positionLabel: string;
  onClose: () => void;
}

export function ViewerHeader({ photo, positionLabel, onClose }: ViewerHeaderProps): ReactElement {
  const livePhoto = useLivePhoto(photo);

  return (
    <ViewerBar edge="top">
      <IconButton icon={X} label="Close photo" color="onPrimary" onPress={onClose} />
      <AppText variant="bodyStrong" color="onPrimary" align="center" style={styles.position}>
        {positionLabel}
      </AppText>
      <View style={styles.action}>
        {livePhoto && !livePhoto.isTicket && (
          <FavoritePhotoButton photo={livePhoto} label="Mark favourite photo" color="onPrimary" />
        )}
      </View>
    </ViewerBar>
  );
}

const styles = StyleSheet.create({
  position: { flex: 1 },
  action: { width: MIN_TOUCH_SIZE },
});
