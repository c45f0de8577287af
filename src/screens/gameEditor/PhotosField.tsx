import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { PermissionNotice } from '@/components/PermissionNotice';
import type { GameFormValues } from '@/domain/gameForm';
import type { PhotoSource } from '@/platform/PhotoPicker';
import { colors, radius, spacing } from '@/theme';

import { AddPhotoButton } from './AddPhotoButton';
import { DraftPhotoList } from './DraftPhotoList';
import type { PhotoImport } from './usePhotoImport';

interface PhotosFieldProps {
  gameId: string;
  /** Whether the field holds the ticket photos or all the others. */
  isTicket: boolean;
  photoImport: PhotoImport;
}

const PHOTO_LABELS = { title: 'Photos', library: 'Choose photos', camera: 'Take a photo' };
const TICKET_LABELS = {
  title: 'Ticket',
  library: 'Choose ticket photo',
  camera: 'Take ticket photo',
};
const SOURCES: PhotoSource[] = ['library', 'camera'];
const SOURCE_ICONS = { library: Images, camera: Camera };
const SOURCE_NAMES = { library: 'your photo library', camera: 'the camera' };

export function PhotosField({ gameId, isTicket, photoImport }: PhotosFieldProps): ReactElement {
  const allPhotos = useWatch<GameFormValues, 'photos'>({ name: 'photos' });
  const photos = allPhotos.filter(photo => photo.isTicket === isTicket);
  const { addPhotos, deniedRequest, isImporting } = photoImport;
  const labels = isTicket ? TICKET_LABELS : PHOTO_LABELS;

  return (
    <View style={styles.field}>
      <AppText variant="label">
        {photos.length > 1 ? `${labels.title} (${photos.length})` : labels.title}
      </AppText>
      {photos.length > 0 && <DraftPhotoList gameId={gameId} photos={photos} />}
      <View style={styles.buttons}>
        {SOURCES.map(source => (
          <AddPhotoButton
            key={source}
            label={labels[source]}
            icon={SOURCE_ICONS[source]}
            isCompact={isTicket || photos.length > 0}
            isDisabled={isImporting}
            onPress={() => addPhotos({ source, isTicket })}
          />
        ))}
      </View>
      {deniedRequest?.isTicket === isTicket && (
        <PermissionNotice
          message={`Bleacherbook isn’t allowed to use ${SOURCE_NAMES[deniedRequest.source]}. Allow it in Settings, or save the game now and add photos later.`}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.borderStrong,
    borderRadius: radius.md,
  },
});
