import { useWindowDimensions } from 'react-native';

const DEFAULT_MIN_WIDTH = 260;

/**
 * Returns whether the window's width, divided by the font scale, is under `minWidth`. A row then
 * omits its decorative picture, so that its words are not broken across lines.
 */
export function useIsNarrowLayout(minWidth = DEFAULT_MIN_WIDTH): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < minWidth;
}
