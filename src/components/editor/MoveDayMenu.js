import { moveDayToWeek } from '@chalkpost/domain/editing/days';
import ActionSheet from '../common/ActionSheet';

export default function MoveDayMenu({ program, weekIndex, day, onEdit, onClose }) {
  const actions = program.weeks
    .map(({ id, days }, index) => ({
      title: `Week ${index + 1}`,
      subtitle: days.map(({ name }) => name).join(', '),
      onPress: () =>
        onEdit(moveDayToWeek(program, day.id, id), `${day.name} moved to week ${index + 1}`, index),
    }))
    .filter((_, index) => index !== weekIndex);
  return <ActionSheet title={`Move ${day.name} to`} actions={actions} onClose={onClose} />;
}
