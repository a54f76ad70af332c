import { addDays, formatDate } from '@chalkpost/domain/dates';
import { listWorkouts } from '@chalkpost/domain/schedule';
import { firestore } from '../../dev/admin.js';
import { seedClient, seedTrainer } from '../../dev/seed/accounts.js';
import { buildProgram, seedAssignment, seedProgram } from '../../dev/seed/programs.js';
import { expect, test } from './support/fixtures.js';
import { parseText } from './support/importing.js';
import { getButton, getText } from './support/locators.js';
import { editExercise } from './support/programEditor.js';

const PROGRAM = buildProgram('Day 1\nSquat 3x5 100kg\nDay 2\nBench 3x5 70kg');
const ASSIGN_PATH = `/programs/${PROGRAM.id}/assign`;

async function readAssignments({ linkId }) {
  const assignments = firestore.collection(`links/${linkId}/assignments`);
  const { docs } = await assignments.where('programId', '==', PROGRAM.id).get();
  return docs.map((document) => document.data());
}

async function readWorkoutKeys({ linkId }, today) {
  const { schedules } = (await firestore.doc(`links/${linkId}`).get()).data();
  return listWorkouts(schedules, addDays(today, -14), addDays(today, 14)).map(({ key }) => key);
}

/** Delivers the next send, but reports it as failed for `linkId`, as a timed-out write does. */
function misreportNextSend(page, linkId) {
  const refusal = { reason: 'send-failed', message: "Couldn't send to this client" };
  async function rewriteReply(route) {
    const response = await route.fetch();
    const json = await response.json();
    json.result.results.find((result) => result.linkId === linkId).refusal = refusal;
    await route.fulfill({ response, json });
  }
  return page.route('**/sendProgram', rewriteReply, { times: 1 });
}

/** Delivers the next send, and drops its reply. */
function dropNextReply(page) {
  async function dropReply(route) {
    await route.fetch();
    await route.abort();
  }
  return page.route('**/sendProgram', dropReply, { times: 1 });
}

test.describe('Assign', { tag: '@desk' }, () => {
  test('a send to several clients reports each, and a retry doubles nothing', async ({
    openApp,
    trainer,
    client,
    today,
  }) => {
    const otherClient = await seedClient(trainer, { name: 'Jo Lee' });
    await seedAssignment(client, buildProgram('Mon\nRow 3x8 50kg', 'Old block'), today);
    await seedProgram(trainer.id, PROGRAM);
    const startDate = addDays(today, 10);
    const page = await openApp(trainer, { path: ASSIGN_PATH });

    await getButton(page, 'Select all 2').click();
    await page.getByLabel('Start date', { exact: true }).fill(startDate);
    await expect(getText(page, 'Old block: Sam Rivera')).toBeVisible();
    await expect(getText(page, `Runs from ${formatDate(startDate)}`)).toBeVisible();

    await misreportNextSend(page, otherClient.linkId);
    await getButton(page, 'Send to 2 clients').click();
    const results = page.getByRole('dialog').getByRole('listitem');
    await expect(results).toHaveText([/Jo Lee\s*Not sent/, /Sam Rivera\s*Sent/]);
    await getButton(page, 'Try again for 1 client').click();
    await expect(getText(page, 'Sent to 2 clients')).toBeVisible();

    expect(await readAssignments(client)).toMatchObject([{ startDate }]);
    expect(await readAssignments(otherClient)).toMatchObject([{ startDate }]);
  });

  test('after a lost reply and a restart, sending again doubles nothing', async ({
    openApp,
    trainer,
    client,
  }) => {
    const page = await openApp(trainer, { path: `/import/${client.linkId}` });
    await parseText(page, 'Mon: Squat 3x5 100kg');
    const nextMonday = page.getByRole('radio', { name: 'Next Monday' });
    await nextMonday.click();
    await dropNextReply(page);
    await getButton(page, 'Send to Sam').click();
    await expect(getText(page, "Can't reach Chalkpost")).toBeVisible();

    await page.reload();
    await expect(nextMonday).toBeChecked();
    await getButton(page, 'Send to Sam').click();
    await expect(getText(page, 'Sent to Sam')).toBeVisible();

    const assignments = await firestore.collection(`links/${client.linkId}/assignments`).get();
    expect(assignments.size).toBe(1);
  });

  test("an edit to a live program keeps the client's schedule", async ({
    openApp,
    trainer,
    client,
    today,
  }) => {
    await seedAssignment(client, PROGRAM, addDays(today, -9));
    const expectedKeys = await readWorkoutKeys(client, today);
    const page = await openApp(trainer, { path: `/clients/${client.linkId}` });

    await getButton(page, 'Edit program').click();
    await editExercise(page, 'Squat', { Name: 'Front squat' });
    await getButton(page, 'Save').click();
    await expect(page.getByRole('switch', { name: 'Keep current start date' })).toBeChecked();
    await getButton(page, 'Send to Sam').click();
    await expect(page).toHaveURL(new RegExp(`/clients/${client.linkId}`));

    const assignment = (await readAssignments(client)).find(({ status }) => status === 'active');
    expect(assignment.weeks[0].days[0].slots[0].name).toBe('Front squat');
    expect(await readWorkoutKeys(client, today)).toEqual(expectedKeys);
  });

  test('after the trial, Send leads to the Paywall and back to the program', async ({
    openApp,
  }) => {
    const trainer = await seedTrainer({ account: { trialEndsAt: 1 } });
    await Promise.all([seedClient(trainer), seedProgram(trainer.id, PROGRAM)]);
    const page = await openApp(trainer, { path: ASSIGN_PATH });

    await getButton(page, 'Send to Sam').click();
    await expect(page).toHaveURL(/\/plans/);
    await getButton(page, 'Back').click();
    await expect(getButton(page, 'Send to Sam')).toBeEnabled();
  });
});
