import { render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { TeamScoreRow } from '@/components/TeamScoreRow';

it.each([
  [1, 1],
  [2, 0],
])('at 320 pt wide and font scale %i, shows %i avatars', (fontScale, expectedCount) => {
  Dimensions.set({ window: { width: 320, height: 640, scale: 2, fontScale } });

  render(<TeamScoreRow name="Harbour City" score={3} />);

  expect(screen.queryAllByText('HC', { includeHiddenElements: true })).toHaveLength(expectedCount);
});
