import { addDays, formatDate } from '@chalkpost/domain/dates';
import AppText from '../common/AppText';
import IconButton from '../common/IconButton';
import Row from '../common/Row';

export default function WeekPager({ weekStart, firstDate, onChange }) {
  return (
    <Row justify="space-between">
      <IconButton
        icon="chevron-back"
        label="Previous week"
        disabled={weekStart <= firstDate}
        onPress={() => onChange(addDays(weekStart, -7))}
      />
      <AppText variant="strong" align="center" aria-live="polite">
        {formatDate(weekStart, 'd MMM')} – {formatDate(addDays(weekStart, 6), 'd MMM')}
      </AppText>
      <IconButton
        icon="chevron-forward"
        label="Next week"
        onPress={() => onChange(addDays(weekStart, 7))}
      />
    </Row>
  );
}
