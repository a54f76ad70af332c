import { addDays } from '@chalkpost/domain/dates';
import { formatHealthValue } from '@chalkpost/domain/tracking/healthCharts';
import { useState } from 'react';
import ChartCard from '../../../../components/charts/ChartCard';
import QueryBoundary from '../../../../components/common/QueryBoundary';
import NotSharedCard from '../../../../components/health/NotSharedCard';
import WeekAverage from '../../../../components/health/WeekAverage';
import { HEALTH_TYPE_DETAILS } from '../../../../constants/healthTypes';
import { useDefaultUnit } from '../../../../hooks/auth/useProfile';
import { useHealthPointsQuery } from '../../../../hooks/health/useHealthQueries';

export default function HealthChart({ link, type, today }) {
  const unit = useDefaultUnit();
  const [dayCount, setDayCount] = useState(null);
  const pointsQuery = useHealthPointsQuery(link, type, dayCount);
  const { label, maxGapDays } = HEALTH_TYPE_DETAILS[type];
  const formatValue = (value) => formatHealthValue(type, value, unit);

  function renderChart(points) {
    // On an iPhone, a denied type has consent but never any values.
    if (points.length === 0) return <NotSharedCard type={type} />;
    // Today's total is still growing, so the average ends yesterday.
    const average = (
      <WeekAverage points={points} lastDate={addDays(today, -1)} formatValue={formatValue} />
    );
    return (
      <ChartCard
        title={label}
        points={points}
        formatValue={formatValue}
        weightUnit={type === 'weight' ? unit : undefined}
        today={today}
        maxGapDays={maxGapDays}
        summary={type === 'weight' ? undefined : average}
        onRangeChange={setDayCount}
      />
    );
  }

  return <QueryBoundary queries={[pointsQuery]}>{renderChart}</QueryBoundary>;
}
