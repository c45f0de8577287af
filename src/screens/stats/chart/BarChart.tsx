import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { G, Path, Rect, Text } from 'react-native-svg';

import { colors, fonts, spacing } from '@/theme';

import { createBarPath, listAxisTicks, removeOverlappingLabels } from './chartGeometry';

export interface AxisLabel {
  index: number;
  text: string;
}

interface BarChartProps {
  values: readonly number[];
  /** The value axis reaches at least this. */
  maxValue: number;
  labels: readonly AxisLabel[];
  plotHeight: number;
  description: string;
  highlightedRange?: { startIndex: number; length: number };
  onPressIndex?: (index: number) => void;
}

const FONT_SIZE = 12;
const MAX_FONT_SCALE = 1.4;
/** The approximate width of a character, as a fraction of the font size. */
const CHARACTER_WIDTH_RATIO = 0.62;

/** All bars are one path, so the number of host views does not depend on `values`. */
export function BarChart({
  values,
  maxValue,
  labels,
  plotHeight,
  description,
  highlightedRange,
  onPressIndex,
}: BarChartProps): ReactElement {
  const fontSize = FONT_SIZE * Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const [width, setWidth] = useState(0);
  const characterWidth = fontSize * CHARACTER_WIDTH_RATIO;
  const ticks = listAxisTicks(maxValue);
  const axisMax = ticks[ticks.length - 1];
  const left = String(axisMax).length * characterWidth + spacing.sm;
  const labelWidth = Math.max(...labels.map(({ text }) => text.length)) * characterWidth;
  const plot = {
    left,
    bottom: fontSize / 2 + plotHeight,
    width: width - left - labelWidth / 2,
    height: plotHeight,
  };
  const height = plot.bottom + fontSize + spacing.sm;
  const slotWidth = plot.width / values.length;
  const visibleLabels = removeOverlappingLabels(
    labels.map(({ index, text }) => ({ text, x: left + (index + 0.5) * slotWidth })),
    labelWidth + spacing.xs,
  );

  function getTickY(tick: number): number {
    return plot.bottom - (plotHeight * tick) / axisMax;
  }

  return (
    <View
      accessible
      role="img"
      aria-label={description}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      onStartShouldSetResponder={onPressIndex && (() => true)}
      onResponderRelease={event =>
        onPressIndex?.(Math.floor((event.nativeEvent.locationX - left) / slotWidth))
      }
      style={{ height }}>
      {width > 0 && (
        <Svg width={width} height={height} style={styles.drawing}>
          {highlightedRange && (
            <Rect
              x={left + highlightedRange.startIndex * slotWidth}
              width={highlightedRange.length * slotWidth}
              height={plot.bottom}
              fill={colors.highlight}
            />
          )}
          <Path
            d={ticks.map(tick => `M${left} ${getTickY(tick)}h${plot.width}`).join('')}
            stroke={colors.border}
          />
          <Path d={createBarPath(values, axisMax, plot)} fill={colors.primary} />
          <G fill={colors.textSecondary} fontFamily={fonts.bold} fontSize={fontSize}>
            {ticks.map(tick => (
              <Text
                key={tick}
                x={left - spacing.sm}
                y={getTickY(tick) + fontSize / 3}
                textAnchor="end">
                {tick}
              </Text>
            ))}
            {visibleLabels.map(({ x, text }) => (
              <Text key={x} x={x} y={plot.bottom + fontSize + spacing.xs} textAnchor="middle">
                {text}
              </Text>
            ))}
          </G>
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // Keeps the container as the touch target, to which `locationX` is relative.
  drawing: { pointerEvents: 'none' },
});
