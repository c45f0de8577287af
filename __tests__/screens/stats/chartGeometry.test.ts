import {
  createBarPath,
  listAxisTicks,
  removeOverlappingLabels,
} from '@/screens/stats/chart/chartGeometry';

it.each([
  [1, [0, 1]],
  [4, [0, 2, 4]],
  [13, [0, 5, 10, 15]],
  [16, [0, 10, 20]],
  [1500, [0, 500, 1000, 1500]],
])('gives an axis to %i the ticks %j', (maxValue, expectedTicks) => {
  expect(listAxisTicks(maxValue)).toEqual(expectedTicks);
});

it('draws each non-zero value in its own slot, in proportion to the axis', () => {
  const path = createBarPath([4, 0, 1], 4, { left: 0, bottom: 100, width: 300, height: 100 });
  const topLeftCorners = Array.from(path.matchAll(/V\d+Q(\d+) (\d+)/g), match =>
    match.slice(1).map(Number),
  );

  expect(topLeftCorners).toEqual([
    [32, 0],
    [232, 75],
  ]);
});

it('keeps the last label and drops those that would overlap', () => {
  const labels = [0, 20, 40, 60].map(x => ({ x }));

  expect(removeOverlappingLabels(labels, 30)).toEqual([{ x: 20 }, { x: 60 }]);
});
