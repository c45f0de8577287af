import type { ReactElement } from 'react';
import { StyleSheet, Text, View, type TextStyle } from 'react-native';

import type { TeamNames } from '@/domain/gameText';
import { colors, fonts, radius, spacing } from '@/theme';

import { getTeamColor, getTeamInitials } from './teamAppearance';

interface GameCoverProps extends TeamNames {
  size?: 'small' | 'large';
}

const RING_COLORS = [colors.primaryContainer, '#CCE1A9'];
const RING_WIDTH = 20;
const RING_SHADOWS = { small: createRingShadows(2), large: createRingShadows(8) };

function createRingShadows(ringCount: number): string {
  return Array.from(
    { length: ringCount },
    (_, index) => `0 0 0 ${(index + 1) * RING_WIDTH}px ${RING_COLORS[index % 2]}`,
  ).join(', ');
}

/**
 * The picture of a game that has no photo: both teams' crests on a field. Fills its parent. The
 * rings are shadows of one view, which keeps a grid of covers within the host view limit.
 */
export function GameCover({ homeName, awayName, size = 'small' }: GameCoverProps): ReactElement {
  return (
    <View aria-hidden style={styles.cover}>
      <View style={[styles.circle, { boxShadow: RING_SHADOWS[size] }]} />
      {[homeName, awayName].map((name, index) => (
        <Text
          key={index}
          allowFontScaling={false}
          style={[
            styles.crest,
            styles[size],
            index === 0 ? styles.home : styles.away,
            { backgroundColor: getTeamColor(name) },
          ]}>
          {getTeamInitials(name)}
        </Text>
      ))}
    </View>
  );
}

function createCrestStyle(width: number): TextStyle {
  return {
    width,
    paddingBottom: width * 0.2,
    borderWidth: Math.round(width * 0.04),
    borderBottomLeftRadius: width / 2,
    borderBottomRightRadius: width / 2,
    fontSize: width * 0.38,
    lineHeight: width * 0.95,
  };
}

const styles = StyleSheet.create({
  cover: {
    position: 'absolute',
    inset: 0,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    overflow: 'hidden',
    backgroundColor: RING_COLORS[0],
  },
  circle: {
    position: 'absolute',
    height: '72%',
    aspectRatio: 1,
    borderWidth: 2,
    borderColor: colors.print,
    borderRadius: radius.full,
    backgroundColor: RING_COLORS[1],
  },
  crest: {
    borderColor: colors.print,
    borderTopLeftRadius: radius.sm,
    borderTopRightRadius: radius.sm,
    color: colors.onPrimary,
    fontFamily: fonts.extraBold,
    textAlign: 'center',
  },
  small: createCrestStyle(52),
  large: createCrestStyle(88),
  home: { transform: [{ rotate: '-6deg' }] },
  away: { transform: [{ rotate: '6deg' }] },
});
