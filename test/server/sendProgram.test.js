import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { mock, test } from 'node:test';
import { firestore } from '../../dev/admin.js';
import { CLAIM_RETENTION_MS } from '../../functions/src/push/pushClaims.js';
import { callAs, getOutcome, prepareSend, sendProgram } from './support/calls.js';
import { buildSlot, buildWeeks, MONDAY, MONDAY_NOON } from './support/documents.js';
import { listData, readData, seedClient, seedLinkedUsers } from './support/users.js';

function listAssignments(linkId) {
  return listData(firestore.collection(`links/${linkId}/assignments`).orderBy('sentAt'));
}

test("stores the program's content without its source text", async () => {
  const users = await seedLinkedUsers();
  await sendProgram(users);

  const [assignment] = await listAssignments(users.linkId);
  assert.equal(assignment.weeks[0].days[0].slots[0].loadKg, 100);
  assert.doesNotMatch(JSON.stringify(assignment), /3x5/);
});

test('marks the prior Assignment as replaced', async () => {
  const users = await seedLinkedUsers();
  await sendProgram(users);
  await sendProgram(users);

  const statuses = (await listAssignments(users.linkId)).map(({ status }) => status);
  assert.deepEqual(statuses, ['replaced', 'active']);
});

test('keeps the prior schedule until its successor starts', async () => {
  const users = await seedLinkedUsers();
  await sendProgram(users, { now: MONDAY_NOON });
  const input = { ...(await prepareSend(users)), startDate: '2026-03-09' };
  await callAs(users.trainerId, 'sendProgram', input, { now: MONDAY_NOON });

  const { schedules } = await readData(`links/${users.linkId}`);
  assert.deepEqual(
    schedules.map(({ startDate, replacedOn }) => [startDate, replacedOn]),
    [
      [MONDAY, '2026-03-09'],
      ['2026-03-09', null],
    ],
  );
});

test('makes one Assignment and one push of a double tap', async () => {
  const users = await seedLinkedUsers();
  const input = await prepareSend(users);
  const push = { send: mock.fn() };
  const send = () => callAs(users.trainerId, 'sendProgram', input, { services: { push } });

  const [firstResult, secondResult] = await Promise.all([send(), send()]);

  assert.deepEqual(firstResult, secondResult);
  assert.equal((await listAssignments(users.linkId)).length, 1);
  assert.equal(push.send.mock.callCount(), 1);
});

/** Sends `input` under a new request id, as the app does after a restart. */
function sendAsNewRequest({ trainerId }, input, services) {
  const newInput = { ...input, requestId: randomUUID() };
  return callAs(trainerId, 'sendProgram', newInput, { services, now: MONDAY_NOON });
}

test('makes one Assignment and one push of an unchanged resend', async () => {
  const users = await seedLinkedUsers();
  const input = await prepareSend(users);
  const push = { send: mock.fn() };

  const firstResult = await sendAsNewRequest(users, input, { push });
  const secondResult = await sendAsNewRequest(users, input, { push });

  assert.deepEqual(secondResult, firstResult);
  assert.equal((await listAssignments(users.linkId)).length, 1);
  assert.equal(push.send.mock.callCount(), 1);
});

test('announces an edited resend as an update', async () => {
  const users = await seedLinkedUsers();
  const input = await prepareSend(users);
  const push = { send: mock.fn() };
  await sendAsNewRequest(users, input, { push });
  await firestore
    .doc(`users/${users.trainerId}/programs/${input.programId}`)
    .update({ weeks: buildWeeks([buildSlot({ loadKg: 105 })]) });

  await sendAsNewRequest(users, input, { push });

  const titles = push.send.mock.calls.map((call) => call.arguments[1]);
  assert.deepEqual(titles, ['New program', 'Program updated']);
});

test('announces an ended program that is resent from its old start date as an update', async () => {
  const users = await seedLinkedUsers();
  const weeks = [...buildWeeks(), { id: 'week2', days: [] }];
  const input = { ...(await prepareSend(users, { weeks })), startDate: '2026-01-05' };
  const push = { send: mock.fn() };
  await sendAsNewRequest(users, input);

  await sendAsNewRequest(users, input, { push });

  assert.equal(push.send.mock.calls[0].arguments[1], 'Program updated');
});

test('makes no push of an unchanged resend after the claim of the first has expired', async () => {
  const users = await seedLinkedUsers();
  const input = await prepareSend(users);
  const push = { send: mock.fn() };
  await callAs(users.trainerId, 'sendProgram', input, { now: MONDAY_NOON - CLAIM_RETENTION_MS });

  await sendAsNewRequest(users, input, { push });

  assert.equal(push.send.mock.callCount(), 0);
});

test('sends an unchanged program again from another start date', async () => {
  const users = await seedLinkedUsers();
  const input = await prepareSend(users);
  await sendAsNewRequest(users, input);

  await sendAsNewRequest(users, { ...input, startDate: '2026-03-09' });

  assert.equal((await listAssignments(users.linkId)).length, 2);
});

test('returns a client to an unchanged program that another has replaced', async () => {
  const users = await seedLinkedUsers();
  const input = { ...(await prepareSend(users)), startDate: '2026-02-23' };
  await sendAsNewRequest(users, input);
  await sendProgram(users, { now: MONDAY_NOON });

  await sendAsNewRequest(users, input);

  const { schedules } = await readData(`links/${users.linkId}`);
  assert.equal(schedules.at(-1).programId, input.programId);
});

test('leaves one active Assignment after two concurrent sends', async () => {
  const users = await seedLinkedUsers();
  await Promise.all([sendProgram(users), sendProgram(users)]);

  const statuses = (await listAssignments(users.linkId)).map(({ status }) => status);
  assert.deepEqual(statuses.sort(), ['active', 'replaced']);
});

test('does not let a late retry replace a newer program', async () => {
  const users = await seedLinkedUsers();
  const [firstInput, secondInput] = [await prepareSend(users), await prepareSend(users)];
  for (const input of [firstInput, secondInput, firstInput])
    await callAs(users.trainerId, 'sendProgram', input);

  const { schedules } = await readData(`links/${users.linkId}`);
  assert.equal(schedules.at(-1).programId, secondInput.programId);
});

test('reports who got the program and who did not', async () => {
  const users = await seedLinkedUsers();
  const formerClient = await seedClient(users.trainerId);
  await callAs(users.trainerId, 'endLink', { linkId: formerClient.linkId });
  const linkIds = [formerClient.linkId, (await seedLinkedUsers()).linkId, users.linkId];
  const input = { ...(await prepareSend(users)), linkIds };

  const { results } = await callAs(users.trainerId, 'sendProgram', input);

  const outcomes = results.map(({ assignmentId, refusal }) => assignmentId ?? refusal.reason);
  assert.deepEqual(outcomes, ['link-ended', 'forbidden', input.requestId]);
});

test('pushes to the client without naming the program', async () => {
  const users = await seedLinkedUsers();
  const push = { send: mock.fn() };
  await sendProgram(users, { services: { push } });

  assert.deepEqual(push.send.mock.calls[0].arguments, [
    users.clientId,
    'New program',
    'Tara Trainer sent you a new program.',
    { kind: 'program', linkId: users.linkId },
  ]);
});

test('sends no push to a client who turned that kind off', async () => {
  const users = await seedLinkedUsers();
  await firestore.doc(`users/${users.clientId}`).update({ 'notifications.program': false });
  const push = { send: mock.fn() };
  await sendProgram(users, { services: { push } });

  assert.equal(push.send.mock.callCount(), 0);
});

test('succeeds when the push fails', async () => {
  const push = { send: () => Promise.reject(new Error('Gateway unavailable')) };

  const { results } = await sendProgram(await seedLinkedUsers(), { services: { push } });
  assert.equal(results[0].refusal, null);
});

test('works at the client limit and is refused above it', async () => {
  const users = await seedLinkedUsers({ clientLimit: 1 });
  assert.equal(await getOutcome(sendProgram(users)), 'accepted');

  await seedClient(users.trainerId);
  assert.equal(await getOutcome(sendProgram(users)), 'client-limit');
});

test("is refused once the trial has ended by the server's clock", async () => {
  const users = await seedLinkedUsers({ trialEndsAt: Date.now() });

  await assert.rejects(sendProgram(users), { reason: 'plan-expired' });
});

for (const startDate of ['2026-02-30', '0026-03-02']) {
  test(`refuses the start date ${startDate}`, async () => {
    const users = await seedLinkedUsers();
    const input = { ...(await prepareSend(users)), startDate };

    await assert.rejects(callAs(users.trainerId, 'sendProgram', input), {
      reason: 'invalid-input',
    });
  });
}

const UNSENDABLE_PROGRAMS = [
  ['a load of 501 kg', 'invalid-program', { weeks: buildWeeks([buildSlot({ loadKg: 501 })]) }],
  [
    'a script link',
    'invalid-program',
    { weeks: buildWeeks([buildSlot({ demoUrl: 'javascript:0' })]) },
  ],
  ['a malformed week', 'invalid-program', { weeks: ['Monday'] }],
  [
    'a flagged line',
    'unresolved-flags',
    { flaggedLines: [{ number: 2, text: 'do the thing', reason: 'Unclear' }] },
  ],
  [
    'a flagged exercise',
    'unresolved-flags',
    { weeks: buildWeeks([buildSlot({ reviewState: 'flagged' })]) },
  ],
  ['no workout', 'empty-program', { weeks: buildWeeks([]) }],
];

for (const [description, reason, programFields] of UNSENDABLE_PROGRAMS) {
  test(`refuses a program with ${description}`, async () => {
    const users = await seedLinkedUsers();
    const input = await prepareSend(users, programFields);

    await assert.rejects(callAs(users.trainerId, 'sendProgram', input), { reason });
  });
}
