import { addDays, getDateInZone, getWeekStart } from '@chalkpost/domain/dates';
import { attachEntries } from '@chalkpost/domain/tracking/habits';
import { useState } from 'react';
import AppText from '../../../../components/common/AppText';
import Card from '../../../../components/common/Card';
import Column from '../../../../components/common/Column';
import QueryBoundary from '../../../../components/common/QueryBoundary';
import HabitGrid from '../../../../components/habits/HabitGrid';
import PagedSectionTitle from '../../../../components/habits/PagedSectionTitle';
import { useEntriesInRangeQuery, useHabitsQuery } from '../../../../hooks/habits/useHabitQueries';

const WEEK_COUNT = 4;
const PAGE_DAY_COUNT = WEEK_COUNT * 7;

export default function HabitHistory({ link, today }) {
  const { timeZone } = link.summary;
  const [pageIndex, setPageIndex] = useState(0);
  const toDate = addDays(getWeekStart(today), 6 - pageIndex * PAGE_DAY_COUNT);
  const fromDate = addDays(toDate, 1 - PAGE_DAY_COUNT);
  const weekStarts = Array.from({ length: WEEK_COUNT }, (_, index) => addDays(fromDate, index * 7));
  const habitsQuery = useHabitsQuery(link.id);
  const entriesQuery = useEntriesInRangeQuery(link, fromDate, toDate);
  const hasEarlier = habitsQuery.data?.some(
    ({ createdAt }) => getDateInZone(createdAt, timeZone) < fromDate,
  );

  function renderGrid(allHabits, entries) {
    const habits = attachEntries(allHabits, entries, timeZone).filter(
      ({ active, entriesByDate }) => active || entriesByDate.size > 0,
    );
    if (habits.length === 0) return <AppText tone="secondary">No habits yet.</AppText>;
    return <HabitGrid habits={habits} weekStarts={weekStarts} today={today} />;
  }

  return (
    <Column>
      <PagedSectionTitle
        title="Habits"
        itemName="weeks"
        onEarlier={hasEarlier ? () => setPageIndex(pageIndex + 1) : null}
        onLater={pageIndex > 0 ? () => setPageIndex(pageIndex - 1) : null}
      />
      <Card>
        <QueryBoundary queries={[habitsQuery, entriesQuery]}>{renderGrid}</QueryBoundary>
      </Card>
    </Column>
  );
}
