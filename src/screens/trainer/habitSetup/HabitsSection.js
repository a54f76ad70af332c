import { getPeriodNoun } from '@chalkpost/domain/tracking/habits';
import { useState } from 'react';
import AppText from '../../../components/common/AppText';
import Button from '../../../components/common/Button';
import Card from '../../../components/common/Card';
import Column from '../../../components/common/Column';
import ListRow from '../../../components/common/ListRow';
import SectionTitle from '../../../components/common/SectionTitle';
import HabitSheet from './HabitSheet';

const NEW_HABIT = { name: '', frequency: 'daily' };
const FREQUENCY_ICONS = { daily: 'sunny-outline', weekly: 'calendar-outline' };

export default function HabitsSection({ linkId, habits }) {
  const [editedHabit, setEditedHabit] = useState(null);
  const [isShowingRetired, setIsShowingRetired] = useState(false);
  const activeHabits = habits.filter(({ active }) => active);
  const retiredHabits = habits.filter(({ active }) => !active);

  function renderRow(habit) {
    return (
      <ListRow
        key={habit.id}
        icon={habit.active ? FREQUENCY_ICONS[habit.frequency] : 'archive-outline'}
        tone={habit.active ? 'primary' : 'secondary'}
        title={habit.name}
        subtitle={habit.active ? `Once a ${getPeriodNoun(habit)}` : 'Retired'}
        onPress={() => setEditedHabit(habit)}
      />
    );
  }

  return (
    <Column>
      <SectionTitle title="Habits">
        <Button label="Add habit" icon="add" isCompact onPress={() => setEditedHabit(NEW_HABIT)} />
      </SectionTitle>
      <Card>
        {activeHabits.length === 0 && (
          <AppText tone="secondary">
            No habits yet. Add one or two small things to tick off between workouts.
          </AppText>
        )}
        {activeHabits.map(renderRow)}
        {isShowingRetired && retiredHabits.map(renderRow)}
        {retiredHabits.length > 0 && (
          <Button
            label={isShowingRetired ? 'Hide retired' : `Show ${retiredHabits.length} retired`}
            variant="text"
            isCompact
            onPress={() => setIsShowingRetired(!isShowingRetired)}
          />
        )}
      </Card>
      {editedHabit && (
        <HabitSheet
          linkId={linkId}
          habit={editedHabit}
          otherHabits={habits.filter(({ id }) => id !== editedHabit.id)}
          onClose={() => setEditedHabit(null)}
        />
      )}
    </Column>
  );
}
