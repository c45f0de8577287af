import { DivIcon } from 'leaflet';

import { MIN_TOUCH_SIZE } from '@/theme';

const PIN_SHAPE =
  '<path class="pin-body" d="M22 43C18 36 8 27 8 17a14 14 0 0 1 28 0c0 10-10 19-14 26Z"/>';
const DOT_SHAPE = '<circle class="pin-dot" cx="22" cy="17" r="5"/>';
const STAR_SHAPE =
  '<path class="pin-star" d="m22 9.5 2.3 4.8 5.2.7-3.8 3.7.9 5.2-4.6-2.5-4.6 2.5.9-5.2-3.8-3.7 5.2-.7Z"/>';

export function createPinIcon(isFavorite: boolean, isSelected: boolean): DivIcon {
  return new DivIcon({
    className: isSelected ? 'pin pin-selected' : 'pin',
    html: `<svg viewBox="0 0 44 44" aria-hidden="true">${PIN_SHAPE}${isFavorite ? STAR_SHAPE : DOT_SHAPE}</svg>`,
    iconSize: [MIN_TOUCH_SIZE, MIN_TOUCH_SIZE],
    iconAnchor: [MIN_TOUCH_SIZE / 2, MIN_TOUCH_SIZE],
  });
}

export function createClusterIcon(pinCount: number): DivIcon {
  return new DivIcon({
    className: 'cluster',
    html: `<span>${pinCount}</span>`,
    iconSize: [MIN_TOUCH_SIZE, MIN_TOUCH_SIZE],
  });
}
