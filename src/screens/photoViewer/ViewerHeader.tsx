import Heart from 'lucide-react-native/icons/heart';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { canEditGame } from '@/domain/gameEditor/drafts';
import type { Photo } from '@/domain/records';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useJournal } from '@/hooks/useJournal';
import { useJournalActions } from '@/hooks/useJournalActions';
import { MIN_TOUCH_SIZE } from '@/theme';

import { useLivePhoto } from './useLivePhoto';
import { ViewerBar } from './ViewerBar';

interface ViewerHeaderProps {
  photo: Photo;
  positionLabel: string;
  onClose: () => void;
}

export function ViewerHeader({ photo, positionLabel, onClose }: ViewerHeaderProps): ReactElement {
  const journal = useJournal('games', 'collections', 'participants', 'profile');
  const livePhoto = useLivePhoto(photo);
  const { setPhotoFavorite } = useJournalActions();
  const { runAction } = useAsyncAction();

  return (
    <ViewerBar edge="top">
      <IconButton icon={X} label="Close photo" color="onPrimary" onPress={onClose} />
      <AppText variant="bodyStrong" color="onPrimary" align="center" style={styles.position}>
        {positionLabel}
      </AppText>
      <View style={styles.action}>
        {livePhoto && !livePhoto.isTicket && canEditGame(journal, photo.gameId) && (
          <IconButton
            icon={Heart}
            label="Mark favourite photo"
            color="onPrimary"
            isSelected={livePhoto.isFavorite}
            onPress={() =>
              runAction('Couldn’t change the favourite', () =>
                setPhotoFavorite(livePhoto, !livePhoto.isFavorite),
              )
            }
          />
        )}
      </View>
    </ViewerBar>
  );
}

const styles = StyleSheet.create({
  position: { flex: 1 },
  action: { width: MIN_TOUCH_SIZE },
});
