import { listLoggedExercises } from '@chalkpost/domain/workout/progress';
import { useState } from 'react';
import Card from '../../../components/common/Card';
import EmptyState from '../../../components/common/EmptyState';
import Icon from '../../../components/common/Icon';
import ListRow from '../../../components/common/ListRow';
import QueryBoundary from '../../../components/common/QueryBoundary';
import ExercisePickerSheet from '../../../components/workout/ExercisePickerSheet';
import { useSessionHistory } from '../../../hooks/workout/useSessionQueries';
import { useUnits } from '../../../hooks/workout/useUnits';
import ExerciseChart from './ExerciseChart';

/** An exercise picker and the chosen exercise's charts. `link` is given by a coach. */
export default function ExerciseProgress({ link, today }) {
  const units = useUnits();
  const { query, pager } = useSessionHistory(link);
  const [selectedKey, setSelectedKey] = useState(null);
  const [isPicking, setIsPicking] = useState(false);

  function handleSelect(key) {
    setSelectedKey(key);
    setIsPicking(false);
  }

  function renderCharts(sessions) {
    const exercises = listLoggedExercises(sessions, units);
    const exercise = exercises.find(({ key }) => key === selectedKey) ?? exercises[0];
    if (!exercise && !pager.hasNextPage) {
      return (
        <EmptyState
          icon="stats-chart-outline"
          title="No charts yet"
          message="Each exercise gets its charts with the first logged set."
        />
      );
    }
    return (
      <>
        <Card onPress={() => setIsPicking(true)}>
          <ListRow
            icon="barbell"
            title={exercise?.name ?? 'No recent exercise'}
            subtitle="Change exercise"
            trailing={<Icon name="chevron-down" tone="secondary" />}
          />
        </Card>
        {exercise && <ExerciseChart link={link} exercise={exercise} today={today} />}
        {isPicking && (
          <ExercisePickerSheet
            exercises={exercises}
            selectedKey={exercise?.key}
            today={today}
            pager={pager}
            onSelect={handleSelect}
            onClose={() => setIsPicking(false)}
          />
        )}
      </>
    );
  }

  return <QueryBoundary queries={[query]}>{renderCharts}</QueryBoundary>;
}
