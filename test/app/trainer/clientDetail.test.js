import { formatDate } from '@chalkpost/domain/dates';
import { copyProgram } from '@chalkpost/domain/editing/copies';
import { duplicateWeek } from '@chalkpost/domain/editing/weeks';
import { screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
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

const PROGRAM_TAB_PATH = 'clients/:linkId/program';

function getProgramPath({ params }) {
  return `users/trainer/programs/${params.programId}`;
}

function queueNextBlock(device) {
  const [schedule] = device.link.schedules;
  const program = copyProgram(device.documents.get(getProgramPath(device)), randomUUID);
  const startDate = getRelativeDate(7);
  const title = 'Next block';
  device.updateDocument('users/trainer/programs/next', { ...program, title });
  device.updateDocument('links/link', {
    schedules: [
      { ...schedule, replacedOn: startDate },
      { ...schedule, assignmentId: 'next', programId: 'next', title, startDate },
    ],
  });
}

test.each([
  ['Edit program', 'Autumn strength'],
  ['Edit Next block', 'Next block'],
])('with a queued block, "%s" opens "%s"', async (buttonName, title) => {
  const device = createTrainerDevice();
  queueNextBlock(device);
  await launchApp(device, PROGRAM_TAB_PATH);

  await pressButtons(buttonName);

  expect(hasText('Program Editor')).toBe(true);
  expect(hasText(title)).toBe(true);
});

test('the editor opens on the week that the client is in', async () => {
  const device = createTrainerDevice();
  const program = device.documents.get(getProgramPath(device));
  const { weeks } = duplicateWeek(program, program.weeks[0].id, randomUUID);
  const schedule = {
    ...device.link.schedules[0],
    weekCount: weeks.length,
    startDate: getRelativeDate(-7),
  };
  device.updateDocument(getProgramPath(device), { weeks });
  device.updateDocument('links/link', { schedules: [schedule] });
  await launchApp(device, PROGRAM_TAB_PATH);

  await pressButtons('Edit program');

  expect(screen.getByRole('button', { name: /^Week 2/, selected: true })).toBeVisible();
});

test('a shared program can be edited as a copy for one client', async () => {
  const device = createTrainerDevice();
  device.addClient('Robin');
  await launchApp(device, PROGRAM_TAB_PATH);

  await pressButtons('Edit program', 'Only for Wilhelmina');

  expect(screen.getByRole('heading', { name: /^Autumn strength.* \(Wilhelmina\)$/ })).toBeVisible();
});

test('"From library" leads to Assign for this client', async () => {
  const device = createTrainerDevice();
  device.addClient('Robin');
  await launchApp(device, PROGRAM_TAB_PATH);

  await pressButtons('From library', 'Autumn strength');

  expect(hasText('Send to Wilhelmina')).toBe(true);
});

test('a logged workout in the schedule opens its log', async () => {
  await launchApp(createTrainerDevice(), PROGRAM_TAB_PATH);

  await pressButtons('Lower body');

  expect(hasText('Workout log')).toBe(true);
});

test('a client chosen under the check-ins filter opens on the check-in', async () => {
  const device = createTrainerDevice();
  const summary = { ...device.link.summary, lastCheckIn: { isWaiting: true } };
  device.updateDocument('links/link', { summary });
  await launchApp(device, 'clients');

  await pressElement(screen.getByRole('radio', { name: 'Check-ins · 1' }));
  await pressElement(screen.getByRole('button', { name: /Wilhelmina/ }));

  expect(hasText('Answer in chat')).toBe(true);
});

test('an exercise edit can include the later weeks', async () => {
  const device = createTrainerDevice();
  const program = device.documents.get(getProgramPath(device));
  device.updateDocument(
    getProgramPath(device),
    duplicateWeek(program, program.weeks[0].id, randomUUID),
  );
  await launchApp(device, 'programs/:programId');

  await pressButtons('Back squat');
  await pressElement(screen.getByRole('switch', { name: /^Also in/ }));
  await typeText('Name', 'Box squat');
  await pressButtons('Done', 'Week 2');

  expect(hasText('Box squat')).toBe(true);
});

test('a habit set-up is copied to every chosen client', async () => {
  const device = createTrainerDevice();
  const linkIds = ['Ana', 'Ben', 'Cal', 'Dee', 'Eli', 'Fay', 'Gus'];
  linkIds.forEach((linkId) => device.addClient(linkId));
  await launchApp(device, 'habit-setup/:linkId');

  await pressButtons('Copy to other clients');
  await pressElement(screen.getByRole('checkbox', { name: 'All clients' }));
  await pressButtons('Copy to 7 clients');

  const hasTemplate = (linkId) => device.documents.has(`links/${linkId}/templates/weekly`);
  expect(linkIds.filter(hasTemplate)).toEqual(linkIds);
});

test.each([
  ['Edit program', -14],
  ['Edit Autumn strength', 7],
])('with a program running and queued again, "%s" keeps its start date', async (name, dayCount) => {
  const device = createTrainerDevice();
  const [schedule] = device.link.schedules;
  const queuedSchedule = { ...schedule, assignmentId: 'next', startDate: getRelativeDate(7) };
  device.updateDocument('links/link', { schedules: [schedule, queuedSchedule] });
  await launchApp(device, PROGRAM_TAB_PATH);

  await pressButtons(name, 'Assign');

  expect(hasText(`on this program from ${formatDate(getRelativeDate(dayCount))}`)).toBe(true);
});
