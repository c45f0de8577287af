const MAX_BAR_WIDTH = 36;
const BAR_FILL_RATIO = 0.7;
const MAX_CORNER_RADIUS = 4;
const MAX_TICK_INTERVAL_COUNT = 3;

/** The rectangle inside the axes, in points from the chart's top left corner. */
export interface PlotArea {
  left: number;
  bottom: number;
  width: number;
  height: number;
}

/** Returns evenly spaced round integers from 0 to `maxValue` or above. `maxValue` is at least 1. */
export function listAxisTicks(maxValue: number): number[] {
  const minStep = Math.ceil(maxValue / MAX_TICK_INTERVAL_COUNT);
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step = magnitude * ([1, 2, 5].find(factor => factor * magnitude >= minStep) ?? 10);
  return Array.from({ length: Math.ceil(maxValue / step) + 1 }, (_, index) => index * step);
}

/** Returns one SVG path that holds a bar for each non-zero value. */
export function createBarPath(values: readonly number[], axisMax: number, plot: PlotArea): string {
  const slotWidth = plot.width / values.length;
  const barWidth = Math.min(MAX_BAR_WIDTH, Math.max(1, slotWidth * BAR_FILL_RATIO));
  return values
    .map((value, index) => {
      if (value === 0) {
        return '';
      }
      const left = plot.left + (index + 0.5) * slotWidth - barWidth / 2;
      const right = left + barWidth;
      const top = plot.bottom - (plot.height * value) / axisMax;
      const radius = Math.min(MAX_CORNER_RADIUS, barWidth / 2, plot.bottom - top);
      return (
        `M${left} ${plot.bottom}V${top + radius}Q${left} ${top} ${left + radius} ${top}` +
        `H${right - radius}Q${right} ${top} ${right} ${top + radius}V${plot.bottom}Z`
      );
    })
    .join('');
}

/** Keeps the last of `labels` (ascending `x`), and each earlier one that is `minDistance` clear. */
export function removeOverlappingLabels<Label extends { x: number }>(
  labels: readonly Label[],
  minDistance: number,
): Label[] {
  return labels.reduceRight<Label[]>(
    (keptLabels, label) =>
      keptLabels.length === 0 || keptLabels[0].x - label.x >= minDistance
        ? [label, ...keptLabels]
        : keptLabels,
    [],
  );
}
