import { addDays } from '@chalkpost/domain/dates';
import { useState } from 'react';
import AppText from '../common/AppText';
import Card from '../common/Card';
import ChipGroup from '../common/ChipGroup';
import Column from '../common/Column';
import Row from '../common/Row';
import ChangeTag from './ChangeTag';
import LineChart from './LineChart';

const DEFAULT_DAY_COUNT = 91;
const RANGE_OPTIONS = [
  { value: 30, label: '1M' },
  { value: DEFAULT_DAY_COUNT, label: '3M' },
  { value: 365, label: '1Y' },
  { value: Infinity, label: 'All' },
];

function filterByRange(points, dayCount, today) {
  if (dayCount === Infinity) return points;
  const fromDate = addDays(today, -dayCount);
  return points.filter(({ date }) => date >= fromDate);
}

/**
 * A LineChart with range chips, under its latest value and change, or under `summary` instead.
 * `onRangeChange` receives the chosen number of days. `children` follow the chart.
 */
export default function ChartCard({
  title,
  points,
  formatValue,
  weightUnit,
  today,
  maxGapDays,
  summary,
  onRangeChange,
  children,
}) {
  const [selectedDayCount, setSelectedDayCount] = useState(null);
  const hasRecentPoints = filterByRange(points, DEFAULT_DAY_COUNT, today).length > 0;
  const dayCount = selectedDayCount ?? (hasRecentPoints ? DEFAULT_DAY_COUNT : Infinity);
  const visiblePoints = filterByRange(points, dayCount, today);
  const lastValue = points.at(-1)?.value;

  function handleRangeChange(nextDayCount) {
    setSelectedDayCount(nextDayCount);
    onRangeChange?.(nextDayCount);
  }

  return (
    <Card gap="md">
      <Column gap="xs">
        <AppText variant="label" tone="secondary" role="heading" aria-level={2}>
          {title}
        </AppText>
        {summary ?? (
          <Row justify="space-between" wrap>
            {points.length > 0 && <AppText variant="headline">{formatValue(lastValue)}</AppText>}
            {visiblePoints.length > 1 && (
              <ChangeTag
                firstValue={visiblePoints[0].value}
                lastValue={lastValue}
                formatValue={formatValue}
              />
            )}
          </Row>
        )}
        {visiblePoints.length === 0 && (
          <AppText tone="secondary">
            {points.length > 0
              ? 'Nothing in this range. Try a longer one.'
              : 'Nothing to chart yet.'}
          </AppText>
        )}
      </Column>
      <LineChart
        label={title}
        points={visiblePoints}
        formatValue={formatValue}
        weightUnit={weightUnit}
        maxGapDays={maxGapDays}
      />
      {points.length > 0 && (
        <ChipGroup
          label={`${title} range`}
          options={RANGE_OPTIONS}
          value={dayCount}
          isStretched
          onChange={handleRangeChange}
        />
      )}
      {children}
    </Card>
  );
}
