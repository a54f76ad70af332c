import { getExerciseUnit } from '@chalkpost/domain/workout/sessionUnits';
import AppText from '../common/AppText';
import Notice from '../common/Notice';

/** `records` is null while the history that would confirm them is unavailable. */
export default function RecordList({ session, records, isLoading, units }) {
  if (!records) {
    return (
      <AppText variant="small" tone="secondary" align="center">
        {isLoading ? 'Checking for records…' : 'Records show once the full history has loaded.'}
      </AppText>
    );
  }
  return records.map(({ exercise, metric, value, previousValue }) => {
    const unit = getExerciseUnit(session, exercise, units);
    return (
      <Notice
        key={exercise.key}
        tone="warning"
        icon="trophy"
        title={`New record: ${exercise.name}`}
        detail={`${metric.label} ${metric.format(value, unit)}, up from ${metric.format(previousValue, unit)}`}
      />
    );
  });
}
