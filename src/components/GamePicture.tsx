import type { ReactElement } from 'react';

import type { GameSummary } from '@/domain/gameSummary';
import type { PhotoVariant } from '@/domain/photos';

import { GameCover } from './GameCover';
import { PhotoImage } from './PhotoImage';

interface GamePictureProps {
  summary: GameSummary;
  size: PhotoVariant;
}

/** A game's cover photo or, if it has none, its drawn cover. Fills its parent. */
export function GamePicture({ summary, size }: GamePictureProps): ReactElement {
  return summary.coverPhoto ? (
    <PhotoImage photo={summary.coverPhoto} size={size} />
  ) : (
    <GameCover
      homeName={summary.homeName}
      awayName={summary.awayName}
      size={size === 'full' ? 'large' : 'small'}
    />
  );
}
