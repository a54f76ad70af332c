import { randomUUID } from 'node:crypto';
import { runCallable } from '../../../functions/src/callables/runCallable.js';
import { MONDAY } from './documents.js';
import { seedProgram } from './users.js';

const DEFAULT_SERVICES = {
  push: null,
  billing: null,
  languageModel: null,
  codeHashSecret: 'test-secret',
  hourlyMailsPerCaller: 100,
};

/**
 * Runs a callable in this process against the emulated database, which lets a test choose the
 * time and the services. endpoints.test.js goes through the Functions emulator instead.
 */
export function callAs(userId, name, data, options = {}) {
  const { services, now = Date.now(), callerAddress = randomUUID() } = options;
  return runCallable(name, data, {
    userId,
    callerAddress,
    now,
    services: { ...DEFAULT_SERVICES, ...services },
  });
}

/** Resolves to 'accepted' or the reason of the refusal. Any other error is thrown. */
export async function getOutcome(call) {
  try {
    await call;
    return 'accepted';
  } catch (error) {
    if (error.name !== 'RefusalError') throw error;
    return error.reason;
  }
}

export async function getSortedOutcomes(calls) {
  return (await Promise.all(calls.map(getOutcome))).sort();
}

export function createInvite(trainerId, options) {
  return callAs(trainerId, 'createInvite', { requestId: randomUUID() }, options);
}

export function acceptInvite(userId, code, options) {
  return callAs(
    userId,
    'acceptInvite',
    { code, displayName: 'Cleo Client', timeZone: 'Europe/Oslo' },
    options,
  );
}

/** Saves a program, and returns the input of sendProgram that sends it over `linkId`. */
export async function prepareSend({ trainerId, linkId }, programFields) {
  const programId = await seedProgram(trainerId, programFields);
  return { requestId: randomUUID(), programId, linkIds: [linkId], startDate: MONDAY };
}

export async function sendProgram(users, options) {
  return callAs(users.trainerId, 'sendProgram', await prepareSend(users), options);
}
