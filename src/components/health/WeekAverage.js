import { addDays } from '@chalkpost/domain/dates';
import { getWeekAverage } from '@chalkpost/domain/tracking/healthCharts';
import ChangeTag from '../charts/ChangeTag';
import AppText from '../common/AppText';
import Row from '../common/Row';

/** The daily average of the seven days up to `lastDate`, and its change from the seven before. */
export default function WeekAverage({ points, lastDate, formatValue }) {
  const average = getWeekAverage(points, lastDate);
  const previousAverage = getWeekAverage(points, addDays(lastDate, -7));
  if (average === null) return <AppText tone="secondary">No full day in the last week</AppText>;
  return (
    <>
      <Row justify="space-between" wrap>
        <AppText variant="headline">{formatValue(average)}</AppText>
        {previousAverage !== null && (
          <ChangeTag firstValue={previousAverage} lastValue={average} formatValue={formatValue} />
        )}
      </Row>
      <AppText variant="small" tone="secondary">
        {previousAverage === null ? '7-day average' : '7-day average, against the week before'}
      </AppText>
    </>
  );
}
