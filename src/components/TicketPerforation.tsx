import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Path } from 'react-native-svg';

import { colors } from '@/theme';

/** The notches and dashed line of a ticket. The notches are transparent, so any backdrop shows. */
export function TicketPerforation(): ReactElement {
  return (
    <View aria-hidden style={styles.row}>
      <Svg width={16} height={24}>
        <Path d="M0 0h16v24H0v-1a11 11 0 0 0 0-22z" fill={colors.surface} />
        <Path d="M.5 0v1a11 11 0 0 1 0 22v1" fill="none" stroke={colors.decoration} />
      </Svg>
      <View style={styles.line}>
        <Svg width="100%" height={24}>
          <Line
            x1={2}
            x2="100%"
            y1={12}
            y2={12}
            stroke={colors.decoration}
            strokeWidth={2}
            strokeDasharray="5 7"
            strokeLinecap="round"
          />
        </Svg>
      </View>
      <Svg width={16} height={24}>
        <Path d="M16 0H0v24h16v-1a11 11 0 0 1 0-22z" fill={colors.surface} />
        <Path d="M15.5 0v1a11 11 0 0 0 0 22v1" fill="none" stroke={colors.decoration} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  line: { flex: 1, backgroundColor: colors.surface },
});
