import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { BACKDROP_PATH, illustrations, type IllustrationName } from '@/assets/illustrations';
import { colors } from '@/theme';

interface IllustrationProps {
  name: IllustrationName;
}

export function Illustration({ name }: IllustrationProps): ReactElement {
  return (
    <Svg width={200} height={150} viewBox="0 0 200 150">
      <Path d={BACKDROP_PATH} fill={colors.primaryContainer} />
      {illustrations[name].map((shape, index) => (
        <Path
          key={index}
          fill="none"
          stroke={colors.text}
          strokeWidth={2.5}
          strokeLinecap="round"
          strokeLinejoin="round"
          {...shape}
        />
      ))}
    </Svg>
  );
}
