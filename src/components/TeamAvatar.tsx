import type { ReactElement } from 'react';

import { Monogram } from './Monogram';
import { getTeamColor, getTeamInitials } from './teamAppearance';

interface TeamAvatarProps {
  name: string;
  size?: number;
}

export function TeamAvatar({ name, size = 40 }: TeamAvatarProps): ReactElement {
  return (
    <Monogram
      aria-hidden
      text={getTeamInitials(name)}
      backgroundColor={getTeamColor(name)}
      size={size}
    />
  );
}
