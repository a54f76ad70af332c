import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays, listDates } from '@chalkpost/domain/dates';
import { createHabitFormSchema } from '@chalkpost/domain/schemas/tracking';
import {
  attachEntries,
  buildToggledEntries,
  formatStreakCount,
  getStreak,
  listWeekStatuses,
  planHabitCopies,
} from '@chalkpost/domain/tracking/habits';
import { listEntryMonths } from '@chalkpost/domain/tracking/habitMonths';
import fc from 'fast-check';

const FIRST_DATE = '2025-01-01';
const MONDAY = '2026-03-09';
const THURSDAY = '2026-03-12';

function buildHabit(doneDates, { startDate = FIRST_DATE, ...fields } = {}) {
  const habit = {
    id: 'h',
    name: 'Stretch',
    frequency: 'daily',
    active: true,
    createdAt: Date.parse(startDate),
    ...fields,
  };
  const entries = doneDates.map((date) => ({ habitId: 'h', date, done: true, updatedAt: 500 }));
  return attachEntries([habit], entries, 'UTC')[0];
}

test('an unticked today does not break a streak', () => {
  assert.equal(getStreak(buildHabit(listDates(MONDAY, 3)), THURSDAY, FIRST_DATE).count, 3);
});

test('a missed yesterday breaks a streak', () => {
  assert.equal(
    getStreak(buildHabit([MONDAY, '2026-03-10', THURSDAY]), THURSDAY, FIRST_DATE).count,
    1,
  );
});

test('a weekly streak counts weeks from Monday to Sunday', () => {
  const habit = buildHabit(['2026-02-23', '2026-03-08', MONDAY], { frequency: 'weekly' });
  assert.equal(getStreak(habit, THURSDAY, FIRST_DATE).count, 3);
});

test('a streak that reaches the unread history is a lower bound', () => {
  assert.equal(
    formatStreakCount(getStreak(buildHabit(listDates(MONDAY, 4)), THURSDAY, MONDAY)),
    '4+',
  );
});

test('a streak that reaches the day before its habit began is exact', () => {
  const habit = buildHabit(listDates(MONDAY, 4), { startDate: addDays(MONDAY, 1) });
  assert.equal(formatStreakCount(getStreak(habit, THURSDAY, MONDAY)), '4');
});

test('a streak from partial history equals the true one or is a marked lower bound', () => {
  const property = fc.property(
    fc.array(fc.nat(9), { maxLength: 80, size: 'max' }),
    fc.nat(40),
    fc.constantFrom('daily', 'weekly'),
    (outcomes, knownDayCount, frequency) => {
      const doneDates = outcomes.flatMap((outcome, daysAgo) =>
        outcome > 0 ? [addDays(THURSDAY, -daysAgo)] : [],
      );
      const firstKnownDate = addDays(THURSDAY, -knownDayCount);
      const knownDates = doneDates.filter((date) => date >= firstKnownDate);
      const expected = getStreak(buildHabit(doneDates, { frequency }), THURSDAY, FIRST_DATE);
      const actual = getStreak(buildHabit(knownDates, { frequency }), THURSDAY, firstKnownDate);
      return actual.isLowerBound ? actual.count <= expected.count : actual.count === expected.count;
    },
  );
  fc.assert(property, { seed: 8 });
});

test('entry months are whole calendar months, newest first', () => {
  assert.deepEqual(listEntryMonths('2028-02-20', 3), [
    { fromDate: '2028-02-01', toDate: '2028-02-29' },
    { fromDate: '2028-01-01', toDate: '2028-01-31' },
    { fromDate: '2027-12-01', toDate: '2027-12-31' },
  ]);
});

test("entry months cover yesterday's week", () => {
  assert.equal(listEntryMonths('2026-09-07', 1).at(-1).toDate, '2026-08-31');
});

test('days before a habit began, today and later days are not missed', () => {
  const habit = buildHabit(['2026-03-10'], { startDate: '2026-03-10' });
  const expected = ['notDue', 'done', 'missed', 'notDue', 'notDue', 'notDue', 'notDue'];
  assert.deepEqual(listWeekStatuses(habit, MONDAY, THURSDAY), expected);
});

test('a retired habit has no missed days', () => {
  assert.ok(
    !listWeekStatuses(buildHabit([MONDAY], { active: false }), MONDAY, THURSDAY).includes('missed'),
  );
});

test('unticking a weekly habit clears the day on which it was ticked', () => {
  const habit = buildHabit([MONDAY], { frequency: 'weekly' });
  const entries = buildToggledEntries({ habit, linkId: 'L', date: THURSDAY, now: 1000 });
  assert.deepEqual(
    entries.map(({ id, done }) => ({ id, done })),
    [{ id: `h_${MONDAY}`, done: false }],
  );
});

test('an untick is newer than a tick from a device whose clock runs ahead', () => {
  const [entry] = buildToggledEntries({
    habit: buildHabit([THURSDAY]),
    linkId: 'L',
    date: THURSDAY,
    now: 100,
  });
  assert.equal(entry.updatedAt, 501);
});

test('copying restores a retired habit of the same name instead of adding another', () => {
  const target = { id: 'old', name: 'stretch', frequency: 'weekly', active: false, createdAt: 1 };
  assert.deepEqual(planHabitCopies([buildHabit([])], [target], 9), [
    { ...target, frequency: 'daily', active: true },
  ]);
});

test('copying skips retired habits', () => {
  assert.deepEqual(planHabitCopies([buildHabit([], { active: false })], [], 9), []);
});

test('a duplicate habit name is refused', () => {
  const schema = createHabitFormSchema([{ name: 'Stretch' }]);
  assert.equal(schema.safeParse({ name: ' stretch ', frequency: 'daily' }).success, false);
});
