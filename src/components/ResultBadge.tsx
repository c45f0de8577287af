import type { ReactElement } from 'react';
import type { StyleProp, TextStyle } from 'react-native';

import type { GameResult } from '@/domain/results';
import { colors } from '@/theme';

import { Monogram } from './Monogram';

const RESULT_LABELS = { win: 'Win', loss: 'Loss', draw: 'Draw' };

const RESULT_COLORS = { win: colors.primary, loss: colors.error, draw: colors.textSecondary };

interface ResultBadgeProps {
  result: GameResult;
  size?: number;
  style?: StyleProp<TextStyle>;
}

export function ResultBadge({ result, size = 28, style }: ResultBadgeProps): ReactElement {
  const label = RESULT_LABELS[result];

  return (
    <Monogram
      accessible
      role="img"
      aria-label={label}
      text={label[0]}
      backgroundColor={RESULT_COLORS[result]}
      size={size}
      style={style}
    />
  );
}
