import { formatDate, formatRelativeDate } from '@chalkpost/domain/dates';
import { previewSchedule } from '@chalkpost/domain/editing/assignPreview';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Row from '../common/Row';

const WORKOUT_COUNT = 4;

/** The next workouts of `program` if it starts on `startDate`. `title` says whose they are. */
export default function SchedulePreviewCard({ program, startDate, today, title }) {
  const { workouts, endDate } = useMemo(
    () => previewSchedule(program, { startDate, today, count: WORKOUT_COUNT }),
    [program, startDate, today],
  );
  return (
    <Card>
      {title ? (
        <AppText variant="label" tone="primary">
          {title}
        </AppText>
      ) : null}
      {workouts.map(({ key, date, name, weekIndex }) => (
        <Row key={key} justify="space-between" align="flex-start" accessible>
          <AppText variant="strong">{formatRelativeDate(date, today)}</AppText>
          <AppText tone="secondary" align="right" style={styles.name}>
            {endDate ? `${name} · week ${weekIndex + 1}` : name}
          </AppText>
        </Row>
      ))}
      {workouts.length === 0 && (
        <AppText tone="warning">With this start date, every workout is in the past.</AppText>
      )}
      <AppText variant="small" tone="secondary">
        {endDate
          ? `Runs from ${formatDate(startDate)} to ${formatDate(endDate)}.`
          : `Runs from ${formatDate(startDate)}, every week until you replace it.`}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  name: { flex: 1 },
});
