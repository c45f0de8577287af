import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path, Text } from 'react-native-svg';

import { colors, fonts } from '@/theme';

import { getTeamColor, getTeamInitials } from './teamAppearance';

interface GameCoverProps {
  homeName: string;
  awayName: string;
}

const STRIPES_PATH = 'M0 0h20v120H0zM40 0h20v120H40zM80 0h20v120H80zM120 0h20v120h-20z';
const LINES_PATH = 'M80 0v120M34 60a46 46 0 1 0 92 0a46 46 0 1 0-92 0';
const HOME_PENNANT_PATH = 'M31 28h44v42L53 90 31 70z';
const AWAY_PENNANT_PATH = 'M85 34h44v42l-22 20-22-20z';

const outlineProps = { stroke: colors.print, strokeWidth: 2, strokeLinejoin: 'round' } as const;
const initialsProps = {
  fill: colors.onPrimary,
  fontFamily: fonts.extraBold,
  fontSize: 18,
  textAnchor: 'middle',
} as const;

/** The picture of a game that has no photo: both teams' pennants on a field. Fills its parent. */
export function GameCover({ homeName, awayName }: GameCoverProps): ReactElement {
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox="0 0 160 120"
      preserveAspectRatio="xMidYMid slice"
      style={styles.cover}>
      <Path d={STRIPES_PATH} fill={colors.primary} fillOpacity={0.1} />
      <Path d={LINES_PATH} fill="none" {...outlineProps} strokeWidth={1.2} />
      <Path d={HOME_PENNANT_PATH} fill={getTeamColor(homeName)} {...outlineProps} />
      <Path d={AWAY_PENNANT_PATH} fill={getTeamColor(awayName)} {...outlineProps} />
      <Text x={53} y={60} {...initialsProps}>
        {getTeamInitials(homeName)}
      </Text>
      <Text x={107} y={66} {...initialsProps}>
        {getTeamInitials(awayName)}
      </Text>
    </Svg>
  );
}

const styles = StyleSheet.create({
  cover: { position: 'absolute', backgroundColor: colors.primaryContainer },
});
