import { formatDate } from '@chalkpost/domain/dates';
import { screen } from '@testing-library/react-native';
import {
  hasText,
  launchApp,
  pressButtons,
  pressElement,
  setUpAppTests,
  typeText,
} from '../support/renderApp';
import { createTrainerDevice, getRelativeDate } from './createTrainerDevice';

setUpAppTests();

const ASSIGN_PATH = 'programs/:programId/assign';

/** Seven clients, which is enough for a search field. Only the scenario's has a program. */
function createLargeRosterDevice() {
  const device = createTrainerDevice();
  for (const name of ['Ana', 'Ben', 'Cal', 'Dee', 'Eli', 'Grace'])
    device.addClient(name, { schedules: [] });
  return device;
}

async function openReview(device) {
  await launchApp(device, 'import');
  await typeText('Program text', 'Mon: Squat 3x5 100kg');
  await pressButtons('Parse');
}

test('Review says which program a send replaces', async () => {
  await openReview(createTrainerDevice());

  expect(hasText('this replaces Autumn strength')).toBe(true);
});

test('a program that starts "After current" replaces nothing', async () => {
  const device = createTrainerDevice();
  device.updateDocument('links/link', {
    schedules: [{ ...device.link.schedules[0], weekCount: 4 }],
  });
  await openReview(device);

  await pressElement(screen.getByRole('radio', { name: 'After current' }));

  expect(hasText('this replaces')).toBe(false);
});

test("Review's client list can be searched", async () => {
  await openReview(createLargeRosterDevice());
  await pressButtons('Start date and client');

  await typeText('Search clients', 'gra');

  expect([hasText('Grace'), hasText('Wilhelmina')]).toEqual([true, false]);
});

test.each([
  ['gra', 1],
  ['no program', 6],
])('on Assign, a search for "%s" has %i matches', async (searchText, matchCount) => {
  await launchApp(createLargeRosterDevice(), ASSIGN_PATH);

  await typeText('Search clients', searchText);

  expect(screen.getAllByRole('checkbox')).toHaveLength(matchCount);
});

test('Assign repeats the start date beside Send', async () => {
  await launchApp(createLargeRosterDevice(), `${ASSIGN_PATH}?linkId=Ana`);

  expect(hasText(`Starts ${formatDate(getRelativeDate(0))}`)).toBe(true);
});

test('the client whom Assign opened for stays listed when unticked', async () => {
  await launchApp(createLargeRosterDevice(), `${ASSIGN_PATH}?linkId=Ana`);

  await pressElement(screen.getByRole('checkbox', { name: /Ana/ }));

  expect(screen.getByRole('checkbox', { name: /Ana/ })).not.toBeChecked();
});

test('"Select everyone" stays in the layout while everyone on the program is selected', async () => {
  await launchApp(createLargeRosterDevice(), ASSIGN_PATH);

  await pressButtons('Select everyone');

  expect(screen.getByRole('button', { name: /^Select everyone/ })).toBeDisabled();
});

test('the client is told of an edit as an update', async () => {
  const device = createTrainerDevice();
  const schedule = { ...device.link.schedules[0], sentAt: Date.now(), isEdit: true };
  device.updateDocument('links/link', { schedules: [schedule] });
  await device.services.auth.setValue('client');

  await launchApp(device, 'today');

  expect(hasText('Bartholomew updated your program')).toBe(true);
});
