import { formatRelativeDate } from '@chalkpost/domain/dates';
import { buildExerciseSeries } from '@chalkpost/domain/workout/progress';
import { useMemo, useState } from 'react';
import ChartCard from '../../../components/charts/ChartCard';
import AppText from '../../../components/common/AppText';
import ChipGroup from '../../../components/common/ChipGroup';
import ListRow from '../../../components/common/ListRow';
import Notice from '../../../components/common/Notice';
import { useExerciseHistory } from '../../../hooks/progress/useExerciseHistory';

const WEIGHT_METRIC_IDS = ['load', 'volume', 'oneRepMax'];

export default function ExerciseChart({ link, exercise, today }) {
  const { sessions, isComplete, isLoading } = useExerciseHistory(link, [exercise.key]);
  const allSeries = useMemo(
    () => buildExerciseSeries(sessions, exercise.key),
    [sessions, exercise.key],
  );
  const [metricId, setMetricId] = useState(null);
  if (allSeries.length === 0) {
    return (
      <Notice
        title="Nothing to chart yet"
        detail="These sets were logged without reps, load or time."
      />
    );
  }

  const { metric, points, bestPoint } =
    allSeries.find((series) => series.metric.id === metricId) ?? allSeries[0];
  const options = allSeries.map(({ metric: { id, label } }) => ({ value: id, label }));
  const formatValue = (value) => metric.format(value, exercise.unit);

  return (
    <>
      <ChipGroup
        label="Chart"
        options={options}
        value={metric.id}
        isStretched
        onChange={setMetricId}
      />
      <ChartCard
        title={`${exercise.name} · ${metric.label}`}
        points={points}
        formatValue={formatValue}
        weightUnit={WEIGHT_METRIC_IDS.includes(metric.id) ? exercise.unit : undefined}
        today={today}
      >
        {isComplete ? (
          <ListRow
            icon="trophy"
            tone="warning"
            title={`Record: ${formatValue(bestPoint.value)}`}
            subtitle={formatRelativeDate(bestPoint.date, today)}
          />
        ) : (
          <AppText variant="small" tone="secondary">
            {isLoading ? 'Loading older workouts…' : 'Showing recent workouts only.'}
          </AppText>
        )}
      </ChartCard>
    </>
  );
}
