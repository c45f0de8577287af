import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import type { GameSummary } from '@/domain/gameSummary';
import { colors, fonts, radius } from '@/theme';

import { PhotoImage } from './PhotoImage';
import { getTeamColor, getTeamInitials } from './teamAppearance';

const SIZE = 64;

/** A game's cover photo at list size or, if it has none, a band of colour for each team. */
export function GameThumbnail({ summary }: { summary: GameSummary }): ReactElement {
  return (
    <View aria-hidden style={styles.frame}>
      {summary.coverPhoto ? (
        <PhotoImage photo={summary.coverPhoto} size="thumbnail" />
      ) : (
        [summary.homeName, summary.awayName].map((name, index) => (
          <Text
            key={index}
            allowFontScaling={false}
            style={[styles.band, { backgroundColor: getTeamColor(name) }]}>
            {getTeamInitials(name)}
          </Text>
        ))
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: SIZE, height: SIZE, gap: 2, overflow: 'hidden', borderRadius: radius.sm },
  band: {
    color: colors.onPrimary,
    fontFamily: fonts.extraBold,
    fontSize: 15,
    lineHeight: SIZE / 2 - 1,
    textAlign: 'center',
  },
});
