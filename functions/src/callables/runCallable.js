import { MS_PER_DAY } from '@chalkpost/domain/dates';
import { RefusalError } from '@chalkpost/domain/refusal';
import { getAccountRef, readDocument } from '../database.js';
import { consumeQuota } from '../rateLimits.js';
import { CALLABLES } from './definitions.js';
import { INPUT_SCHEMAS } from './inputSchemas.js';

/** An ID token outlives its deleted user by up to an hour, so the account must exist too. */
async function authorizeCaller(userId, access) {
  const account = userId && (await readDocument(getAccountRef(userId)));
  if (!account) throw new RefusalError('signed-out', 'Sign in to continue');
  if (access === 'trainer' && account.role !== 'trainer') {
    throw new RefusalError('forbidden', 'Only trainers can do this');
  }
  return account;
}

function parseInput(name, data) {
  const { data: input, error } = INPUT_SCHEMAS[name].safeParse(data);
  if (error) throw new RefusalError('invalid-input', error.issues[0].message);
  return input;
}

async function enforceDailyLimit(name, limit, userId, now) {
  if (await consumeQuota({ name, subject: userId, limit, windowMs: MS_PER_DAY }, now)) return;
  throw new RefusalError(
    'rate-limited',
    "You've reached today's limit",
    `This works ${limit} times a day. Try again tomorrow.`,
  );
}

/** Checks the caller, the input and the quota of the callable `name`, then runs its handler. */
export async function runCallable(name, data, { userId, callerAddress, services, now }) {
  const { handler, access, dailyLimit } = CALLABLES[name];
  const account = access === 'public' ? null : await authorizeCaller(userId, access);
  const input = parseInput(name, data);
  if (dailyLimit) await enforceDailyLimit(name, dailyLimit, userId, now);
  return handler(input, { account, callerAddress, services, now });
}
