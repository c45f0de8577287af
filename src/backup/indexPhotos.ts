import type { Journal } from '@/domain/journal';
import { listAllPhotos } from '@/domain/photos';
import type { Photo } from '@/domain/records';

export function indexPhotos(journal: Journal): Map<string, Photo> {
  return new Map(listAllPhotos(journal).map(photo => [photo.id, photo]));
}
