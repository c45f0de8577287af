import { listGallerySections, type GallerySource } from '@/domain/gallery';
import { getGamePhotos } from '@/domain/photos';
import type { Photo } from '@/domain/records';
import type { PhotoViewerSource } from '@/navigation/routes';

export function listViewerPhotos(journal: GallerySource, source: PhotoViewerSource): Photo[] {
  if (source.kind === 'gallery') {
    return listGallerySections(journal, source).flatMap(section => section.photos);
  }
  const isTicket = source.kind === 'tickets';
  return getGamePhotos(journal, source.gameId).filter(photo => photo.isTicket === isTicket);
}
