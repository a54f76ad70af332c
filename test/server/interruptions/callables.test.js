import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, mock, test } from 'node:test';
import { firestore } from '../../../dev/admin.js';
import { readSeats } from '../../../functions/src/plans/seats.js';
import { acceptInvite, callAs, createInvite, prepareSend } from '../support/calls.js';
import {
  listData,
  readData,
  seedClient,
  seedLinkedUsers,
  seedTrainer,
  seedUser,
} from '../support/users.js';
import { forEachInterruption } from './environment.js';

/** Returns two `clients` of one trainer, and the call that sends a program to both. */
async function prepareGroupSend(push = null) {
  const users = await seedLinkedUsers();
  const clients = [users, await seedClient(users.trainerId)];
  const input = { ...(await prepareSend(users)), linkIds: clients.map(({ linkId }) => linkId) };
  const sendProgram = () => callAs(users.trainerId, 'sendProgram', input, { services: { push } });
  return { clients, sendProgram };
}

async function countSeats(trainerId) {
  return (await readSeats(trainerId, Date.now())).seatCount;
}

describe('when an interrupted call is repeated', () => {
  test('sendProgram leaves each client one active Assignment', () =>
    forEachInterruption(async (interruptHandler) => {
      const { clients, sendProgram } = await prepareGroupSend();
      await interruptHandler(sendProgram);
      await sendProgram();

      for (const { linkId } of clients) {
        const query = firestore.collection(`links/${linkId}/assignments`).select('status');
        assert.deepEqual(await listData(query), [{ status: 'active' }]);
      }
    }));

  test('sendProgram pushes to each client once', () =>
    forEachInterruption(async (interruptHandler) => {
      const push = { send: mock.fn() };
      const { clients, sendProgram } = await prepareGroupSend(push);
      await interruptHandler(sendProgram);
      await sendProgram();

      const recipientIds = push.send.mock.calls.map((call) => call.arguments[0]);
      assert.deepEqual(recipientIds.sort(), clients.map(({ clientId }) => clientId).sort());
    }));

  test('createInvite takes one seat', () =>
    forEachInterruption(async (interruptHandler) => {
      const trainerId = await seedTrainer();
      const input = { requestId: randomUUID() };
      await interruptHandler(() => callAs(trainerId, 'createInvite', input));
      await callAs(trainerId, 'createInvite', input);

      assert.equal(await countSeats(trainerId), 1);
    }));

  test("acceptInvite makes one link, which is the account's", () =>
    forEachInterruption(async (interruptHandler) => {
      const { code } = await createInvite(await seedTrainer());
      const clientId = await seedUser();
      await interruptHandler(() => acceptInvite(clientId, code));
      await acceptInvite(clientId, code);

      const { docs } = await firestore.collection('links').where('clientId', '==', clientId).get();
      const { linkId } = await readData(`accounts/${clientId}`);
      assert.deepEqual(
        docs.map(({ id }) => id),
        [linkId],
      );
    }));

  test('endLink releases both the seat and the client', () =>
    forEachInterruption(async (interruptHandler) => {
      const { trainerId, clientId, linkId } = await seedLinkedUsers();
      await interruptHandler(() => callAs(trainerId, 'endLink', { linkId }));
      await callAs(trainerId, 'endLink', { linkId });

      assert.equal(await countSeats(trainerId), 0);
      assert.equal((await readData(`accounts/${clientId}`)).linkId, null);
    }));
});
