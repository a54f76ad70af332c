import { formatDate } from '@chalkpost/domain/dates';
import Card from '../common/Card';
import ListRow from '../common/ListRow';

function describeWeek({ status, dueDate }) {
  if (status === 'submitted') return 'Done. You can edit it until Sunday';
  if (status === 'optional') return 'Say how your week went';
  if (status === 'due') return 'Due today';
  return `${status === 'overdue' ? 'Was due' : 'Due'} on ${formatDate(dueDate, 'EEEE')}`;
}

export default function CheckInCard({ week, isHighlighted = false, onPress }) {
  const isSubmitted = week.status === 'submitted';
  return (
    <Card borderTone={isHighlighted ? 'fill' : 'border'}>
      <ListRow
        icon={isSubmitted ? 'checkmark-done' : 'clipboard-outline'}
        tone={isSubmitted ? 'success' : 'primary'}
        title="Weekly check-in"
        subtitle={describeWeek(week)}
        onPress={onPress}
      />
    </Card>
  );
}
