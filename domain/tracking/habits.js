// A "period" is the span in which a habit is due once: a day, or a week from Monday to Sunday.
import { addDays, getDateInZone, getWeekStart, listDates } from '../dates.js';
import { getNextVersionTime } from '../versions.js';

const PERIODS = {
  daily: { dayCount: 1, noun: 'day', getStart: (date) => date },
  weekly: { dayCount: 7, noun: 'week', getStart: getWeekStart },
};

export function getPeriodNoun(habit) {
  return PERIODS[habit.frequency].noun;
}

/** Adds `startDate` and `entriesByDate`, which the other functions here need, to each habit. */
export function attachEntries(habits, entries, timeZone) {
  return habits.map((habit) => ({
    ...habit,
    startDate: getDateInZone(habit.createdAt, timeZone),
    entriesByDate: new Map(
      entries.filter(({ habitId }) => habitId === habit.id).map((entry) => [entry.date, entry]),
    ),
  }));
}

function listDoneDatesInPeriod(habit, date) {
  const { dayCount, getStart } = PERIODS[habit.frequency];
  return listDates(getStart(date), dayCount).filter((day) => habit.entriesByDate.get(day)?.done);
}

export function isHabitDone(habit, date) {
  return listDoneDatesInPeriod(habit, date).length > 0;
}

export function buildHabitEntry({ habit, linkId, date, done, updatedAt }) {
  const id = `${habit.id}_${date}`;
  return { id, linkId, habitId: habit.id, habitName: habit.name, date, done, updatedAt };
}

/** Returns the HabitEntries that tick `habit` on `date`, or untick the period of `date`. */
export function buildToggledEntries({ habit, linkId, date, now }) {
  const doneDates = listDoneDatesInPeriod(habit, date);
  const done = doneDates.length === 0;
  return (done ? [date] : doneDates).map((entryDate) => {
    const updatedAt = getNextVersionTime(now, habit.entriesByDate.get(entryDate)?.updatedAt);
    return buildHabitEntry({ habit, linkId, date: entryDate, done, updatedAt });
  });
}

/**
 * Counts the consecutive done periods up to `today`. The current period cannot break a streak.
 * `isLowerBound` means that the streak may continue before `firstKnownDate`.
 */
export function getStreak(habit, today, firstKnownDate) {
  const { dayCount, getStart } = PERIODS[habit.frequency];
  let count = isHabitDone(habit, today) ? 1 : 0;
  let periodStart = addDays(getStart(today), -dayCount);
  while (isHabitDone(habit, periodStart)) {
    count += 1;
    periodStart = addDays(periodStart, -dayCount);
  }
  // On its first day, a habit can also be ticked for the day before.
  const firstPeriodStart = getStart(addDays(habit.startDate, -1));
  return { count, isLowerBound: periodStart < firstKnownDate && periodStart >= firstPeriodStart };
}

export function formatStreakCount({ count, isLowerBound }) {
  return isLowerBound && count > 0 ? `${count}+` : `${count}`;
}

function getPeriodStatus(habit, periodStart, today) {
  const { getStart } = PERIODS[habit.frequency];
  if (isHabitDone(habit, periodStart)) return 'done';
  // The date of retirement is not stored, so a retired habit has no missed periods.
  const wasDue =
    habit.active && periodStart >= getStart(habit.startDate) && periodStart < getStart(today);
  return wasDue ? 'missed' : 'notDue';
}

/** Returns 'done', 'missed' or 'notDue' for each period of the week that begins on `weekStart`. */
export function listWeekStatuses(habit, weekStart, today) {
  const periodStarts = habit.frequency === 'daily' ? listDates(weekStart, 7) : [weekStart];
  return periodStarts.map((periodStart) => getPeriodStatus(habit, periodStart, today));
}

export function countStatuses(statuses) {
  return {
    doneCount: statuses.filter((status) => status === 'done').length,
    dueCount: statuses.filter((status) => status !== 'notDue').length,
  };
}

export function findHabitByName(habits, name) {
  return habits.find((habit) => habit.name.toLowerCase() === name.toLowerCase());
}

/**
 * Returns the habits to write so that `targetHabits` include the active `sourceHabits`. A habit of
 * the same name keeps its id, and so its history. A new one has no id.
 */
export function planHabitCopies(sourceHabits, targetHabits, now) {
  return sourceHabits
    .filter(({ active }) => active)
    .map(({ name, frequency }, index) => ({
      ...(findHabitByName(targetHabits, name) ?? { name, createdAt: now + index }),
      frequency,
      active: true,
    }));
}
