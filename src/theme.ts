import type { TextStyle, ViewStyle } from 'react-native';

export const colors = {
  background: '#FAF6EC',
  surface: '#FFFDF8',
  surfaceMuted: '#F1EADA',
  border: '#E7E0D2',
  /** Outlines of inputs, at a contrast of 3:1 against `background`. */
  borderStrong: '#948C79',
  text: '#1B2436',
  textSecondary: '#65625A',
  primary: '#2B7330',
  onPrimary: '#FFFFFF',
  primaryContainer: '#DCEBBE',
  onPrimaryContainer: '#1E5423',
  highlight: '#FFF1A6',
  error: '#B8322A',
  errorContainer: '#FBE6E1',
  decoration: '#E8D3A4',
  mapWater: '#D5E3DF',
  /** The frame of an instant print. */
  print: '#FFFFFF',
  scrim: 'rgba(27, 36, 54, 0.62)',
  viewerBackground: '#0E1219',
  /** Keeps white text at a contrast of 4.5:1 over a white photo. */
  viewerScrim: 'rgba(14, 18, 25, 0.72)',
} as const;

export type ColorName = keyof typeof colors;

/** Backgrounds for team initials. Each has a contrast of 4.5:1 or more against `onPrimary`. */
export const teamColors = [
  '#B23A30',
  '#1F4E8C',
  '#2F6F4A',
  '#A8530F',
  '#63408F',
  '#146C78',
  '#862A4A',
  '#26324D',
  '#7D6410',
  '#2F6CB3',
  '#A83A72',
  '#4048A8',
  '#70452B',
] as const;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { sm: 8, md: 14, lg: 20, full: 999 } as const;

export const MIN_TOUCH_SIZE = 44;

/** Each weight is its own family, so styles never set `fontWeight`. */
export const fonts = {
  regular: 'Nunito_500Medium',
  bold: 'Nunito_700Bold',
  extraBold: 'Nunito_800ExtraBold',
  handwriting: 'Caveat_600SemiBold',
} as const;

export const textStyles = {
  display: { fontFamily: fonts.extraBold, fontSize: 40, lineHeight: 50 },
  largeTitle: { fontFamily: fonts.extraBold, fontSize: 30, lineHeight: 40, letterSpacing: -0.4 },
  title: { fontFamily: fonts.extraBold, fontSize: 22, lineHeight: 29 },
  heading: { fontFamily: fonts.extraBold, fontSize: 18, lineHeight: 24 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 23 },
  bodyStrong: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: fonts.bold, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 19 },
  overline: {
    fontFamily: fonts.extraBold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
  // Caveat slants past its advance width; the padding keeps the last glyph from being clipped.
  handwritingSmall: {
    fontFamily: fonts.handwriting,
    fontSize: 19,
    lineHeight: 23,
    paddingRight: 3,
  },
  handwriting: { fontFamily: fonts.handwriting, fontSize: 22, lineHeight: 25, paddingRight: 4 },
  handwritingLarge: {
    fontFamily: fonts.handwriting,
    fontSize: 28,
    lineHeight: 32,
    paddingRight: 5,
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textStyles;

export const shadows = {
  card: { boxShadow: '0 1px 3px rgba(74, 58, 24, 0.07)' },
  print: { boxShadow: '0 1px 2px rgba(74, 58, 24, 0.16), 0 5px 12px rgba(74, 58, 24, 0.12)' },
  floating: { boxShadow: '0 4px 16px rgba(48, 40, 20, 0.24)' },
} as const satisfies Record<string, ViewStyle>;

export const tilts = {
  none: {},
  left: { transform: [{ rotate: '-1deg' }] },
  right: { transform: [{ rotate: '1deg' }] },
} as const satisfies Record<string, ViewStyle>;

export type Tilt = keyof typeof tilts;

export const pressedStyle: ViewStyle = { opacity: 0.7 };

export const disabledStyle: ViewStyle = { opacity: 0.45 };
