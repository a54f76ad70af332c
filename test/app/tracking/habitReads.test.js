import { addDays, listDates, MS_PER_DAY } from '@chalkpost/domain/dates';
import { buildHabitEntry } from '@chalkpost/domain/tracking/habits';
import { screen } from '@testing-library/react-native';
import { ConnectionError } from '../../../src/utils/errors';
import { createMemoryServices } from '../support/createMemoryServices';
import { hasText, launchApp, pressElement, setUpAppTests, settleApp } from '../support/renderApp';

const TODAY = '2026-03-19';
const HABIT = { id: 'walk', name: 'Walk', frequency: 'daily', active: true, createdAt: 0 };

setUpAppTests();

function createDeviceWithStreak(dayCount) {
  jest.setSystemTime(new Date(`${TODAY}T12:00`));
  const device = createMemoryServices('client');
  const { documents } = device.services.database;
  documents.set(`links/link/habits/${HABIT.id}`, HABIT);
  for (const date of listDates(addDays(TODAY, -dayCount), dayCount)) {
    const entry = buildHabitEntry({ habit: HABIT, linkId: 'link', date, done: true, updatedAt: 1 });
    documents.set(`users/client/habitEntries/${entry.id}`, entry);
  }
  return device;
}

/** Launches the app. Resolves to each month, as `YYYY-MM`, whose entries it requested. */
async function launchAndListMonths(device, path) {
  const subscribe = jest.spyOn(device.services.database, 'subscribe').mockClear();
  await launchApp(device, path);
  await settleApp();
  return subscribe.mock.calls
    .filter(([{ path }]) => path.endsWith('/habitEntries'))
    .map(([{ where }]) => where.find(([field]) => field === 'date')[2].slice(0, 7));
}

function launchHabits(device) {
  return launchAndListMonths(device, 'habits');
}

async function tickHabitAndQuit(device) {
  await launchHabits(device);
  await pressElement(screen.getByRole('checkbox', { name: /^Walk/ }));
  screen.unmount();
}

test('a streak within this month reads no earlier month', async () => {
  expect(await launchHabits(createDeviceWithStreak(10))).toEqual(['2026-03']);
});

test('a streak is read as far back as it reaches', async () => {
  expect(await launchHabits(createDeviceWithStreak(50))).toEqual(['2026-03', '2026-02', '2026-01']);
});

test('a streak beyond STREAK_ENTRY_COUNT entries shows as a lower bound', async () => {
  await launchHabits(createDeviceWithStreak(400));

  expect(hasText('322+ day streak')).toBe(true);
});

describe('on a later launch with a 50-day streak', () => {
  let device;

  beforeEach(async () => {
    device = createDeviceWithStreak(50);
    await launchHabits(device);
    screen.unmount();
  });

  test('closed months are not read again', async () => {
    expect(await launchHabits(device)).toEqual(['2026-03']);
  });

  test('the whole streak shows without a connection', async () => {
    device.services.database.status = 'stalled';
    await launchHabits(device);

    expect(hasText('50 day streak')).toBe(true);
  });
});

test('a closed month is read again after a week', async () => {
  const device = createDeviceWithStreak(30);
  jest.setSystemTime(Date.now() - 7 * MS_PER_DAY);
  await launchHabits(device);
  screen.unmount();
  jest.setSystemTime(Date.now() + 7 * MS_PER_DAY);

  expect(await launchHabits(device)).toEqual(['2026-03', '2026-02']);
});

test('a month that was still open when it was read is read again', async () => {
  const device = createDeviceWithStreak(30);
  jest.setSystemTime(new Date('2026-03-10T12:00'));
  await launchHabits(device);
  screen.unmount();
  jest.setSystemTime(new Date('2026-03-12T12:00'));

  expect(await launchHabits(device)).toEqual(['2026-03', '2026-02']);
});

test('a tick that synced while Habits was closed still counts offline, days later', async () => {
  const device = createDeviceWithStreak(3);
  const { database } = device.services;
  database.documents.set(`links/link/habits/${HABIT.id}`, { ...HABIT, frequency: 'weekly' });
  jest.setSystemTime(Date.now() + 7 * MS_PER_DAY);
  const update = jest.spyOn(database, 'update').mockRejectedValue(new ConnectionError());
  await tickHabitAndQuit(device);
  update.mockRestore();
  await launchApp(device, 'today');
  screen.unmount();

  jest.setSystemTime(Date.now() + 3 * MS_PER_DAY);
  database.status = 'stalled';
  await launchHabits(device);

  expect(hasText('2 week streak')).toBe(true);
});

test('Today reads no entries when every tick is cached', async () => {
  const device = createDeviceWithStreak(3);
  await tickHabitAndQuit(device);

  expect(await launchAndListMonths(device, 'today')).toEqual([]);
});
