import { countDaysBetween } from '@chalkpost/domain/dates';
import { convertFromKg, convertToKg } from '@chalkpost/domain/units';
import { scaleLinear } from 'd3-scale';
import { area, curveMonotoneX } from 'd3-shape';

const INSET = 10;
const TICK_COUNT = 3;
const LABEL_CHARACTER_WIDTH = 7;

function splitAtGaps(points, maxGapDays) {
  const segments = [];
  for (const point of points) {
    const previousPoint = segments.at(-1)?.at(-1);
    if (previousPoint && point.dayOffset - previousPoint.dayOffset <= maxGapDays) {
      segments.at(-1).push(point);
    } else {
      segments.push([point]);
    }
  }
  return segments;
}

function createValueScale(values, height) {
  const [min, max] = [Math.min(...values), Math.max(...values)];
  const padding = Math.max((max - min) * 0.1, min === max ? max * 0.1 : 0, 1);
  return scaleLinear([Math.max(0, min - padding), max + padding], [height - INSET, INSET]).nice(
    TICK_COUNT,
  );
}

/**
 * Returns the pixel geometry of a line chart. `points` is not empty and is sorted by date.
 * With `weightUnit` their values are kilograms, and the ticks are round numbers in that unit.
 */
export function getChartLayout({
  points,
  width,
  height,
  formatValue,
  weightUnit,
  maxGapDays = Infinity,
}) {
  const values = points.map(({ value }) => convertFromKg(value, weightUnit));
  const getY = createValueScale(values, height);
  const hasFractions = !values.every(Number.isInteger);
  const ticks = getY
    .ticks(TICK_COUNT)
    .filter((value) => hasFractions || Number.isInteger(value))
    .map((value) => ({ y: getY(value), text: formatValue(convertToKg(value, weightUnit)) }));
  const left = Math.max(...ticks.map(({ text }) => text.length)) * LABEL_CHARACTER_WIDTH + INSET;

  const dayOffsets = points.map(({ date }) => countDaysBetween(points[0].date, date));
  const getX = scaleLinear([0, dayOffsets.at(-1)], [left + INSET, width - INSET]);
  const positions = dayOffsets.map((dayOffset, index) => ({
    point: points[index],
    dayOffset,
    x: getX(dayOffset),
    y: getY(values[index]),
  }));

  const getAreaPath = area(
    ({ x }) => x,
    height - INSET,
    ({ y }) => y,
  ).curve(curveMonotoneX);
  const segments = splitAtGaps(positions, maxGapDays).map((segment) => ({
    positions: segment,
    areaPath: getAreaPath(segment),
    linePath: getAreaPath.lineY1()(segment),
  }));
  return { left, ticks, segments };
}
