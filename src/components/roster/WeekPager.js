import { addDays, formatDate } from '@chalkpost/domain/dates';
import { useAnnouncer } from '../../context/ToastContext';
import AppText from '../common/AppText';
import IconButton from '../common/IconButton';
import Row from '../common/Row';

function formatRange(weekStart) {
  return `${formatDate(weekStart, 'd MMM')} – ${formatDate(addDays(weekStart, 6), 'd MMM')}`;
}

export default function WeekPager({ weekStart, firstDate, onChange }) {
  const announce = useAnnouncer();

  function selectWeek(nextWeekStart) {
    onChange(nextWeekStart);
    announce(formatRange(nextWeekStart));
  }

  return (
    <Row justify="space-between">
      <IconButton
        icon="chevron-back"
        label="Previous week"
        disabled={weekStart <= firstDate}
        onPress={() => selectWeek(addDays(weekStart, -7))}
      />
      <AppText variant="strong" align="center">
        {formatRange(weekStart)}
      </AppText>
      <IconButton
        icon="chevron-forward"
        label="Next week"
        onPress={() => selectWeek(addDays(weekStart, 7))}
      />
    </Row>
  );
}
