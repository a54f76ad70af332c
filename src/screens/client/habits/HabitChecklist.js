import { addDays, formatDate, getWeekStart } from '@chalkpost/domain/dates';
import { formatWeek } from '@chalkpost/domain/tracking/checkIns';
import { useState } from 'react';
import ChipGroup from '../../../components/common/ChipGroup';
import Column from '../../../components/common/Column';
import ErrorNotice from '../../../components/common/ErrorNotice';
import SectionTitle from '../../../components/common/SectionTitle';
import HabitCard from '../../../components/habits/HabitCard';
import HabitStats from '../../../components/habits/HabitStats';
import { useToday } from '../../../hooks/common/useNow';
import { useToggleHabit, useTrackedHabits } from '../../../hooks/habits/useHabitChecklist';

export default function HabitChecklist({ habits }) {
  const today = useToday();
  const trackedHabits = useTrackedHabits(habits, today);
  const toggle = useToggleHabit();
  const [selectedDate, setSelectedDate] = useState(null);

  const yesterday = addDays(today, -1);
  const date = selectedDate === yesterday ? yesterday : today;
  const dailyHabits = trackedHabits.filter(({ frequency }) => frequency === 'daily');
  const weeklyHabits = trackedHabits.filter(({ frequency }) => frequency === 'weekly');

  // Today is stored as null, so that either choice returns to Today after midnight.
  function handleDateChange(nextDate) {
    setSelectedDate(nextDate === today ? null : nextDate);
  }

  function renderCard(habit) {
    return (
      <HabitCard
        key={habit.id}
        habit={habit}
        date={date}
        today={today}
        onToggle={() => toggle.mutate({ habit, date })}
      />
    );
  }

  return (
    <>
      {dailyHabits.length > 0 && <HabitStats habits={dailyHabits} today={today} />}
      <Column>
        <SectionTitle title={formatDate(date)}>
          <ChipGroup
            label="Day"
            options={[
              { value: yesterday, label: 'Yesterday' },
              { value: today, label: 'Today' },
            ]}
            value={date}
            onChange={handleDateChange}
          />
        </SectionTitle>
        <ErrorNotice error={toggle.error} />
        {dailyHabits.map(renderCard)}
      </Column>
      {weeklyHabits.length > 0 && (
        <Column>
          <SectionTitle title={formatWeek(getWeekStart(date), today)} />
          {weeklyHabits.map(renderCard)}
        </Column>
      )}
    </>
  );
}
