import { timingSafeEqual } from 'node:crypto';
import { MS_PER_DAY } from '@chalkpost/domain/dates';
import { RefusalError } from '@chalkpost/domain/refusal';
import { signInCodeSchema } from '@chalkpost/domain/schemas/account';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { findOrCreateAccount } from '../accounts/createAccount.js';
import { readDocument } from '../database.js';
import { consumeQuota, refundQuota } from '../rateLimits.js';
import { getSignInCodeRef, hashAddress, hashCode } from './signInCodes.js';

const CODE_ATTEMPT_QUOTA = { name: 'codeAttempts', limit: 5, windowMs: MS_PER_DAY };
const DAILY_FAILURE_QUOTA = { name: 'codeFailures', limit: 15, windowMs: MS_PER_DAY };

function createCodeRefusal(detail = 'Check the newest e-mail, or ask for a new code.') {
  return new RefusalError('invalid-code', "Code didn't work", detail);
}

/** Deletes the code. Of concurrent callers with the right code, all but one are refused. */
function redeemCode(codeRef, codeHash) {
  return getFirestore().runTransaction(async (transaction) => {
    const storedCode = await readDocument(codeRef, transaction);
    if (storedCode?.codeHash !== codeHash) throw createCodeRefusal();
    transaction.delete(codeRef);
  });
}

export async function verifyCode({ email, code: typedCode }, { services, now }) {
  const { data: code } = signInCodeSchema.safeParse(typedCode);
  const emailHash = hashAddress(services.codeHashSecret, email);
  const codeRef = getSignInCodeRef(emailHash);
  const storedCode = await readDocument(codeRef);
  if (!code || !storedCode || storedCode.expiresAt <= now) throw createCodeRefusal();

  // Both quotas are charged before the comparison, so concurrent guesses cannot exceed them.
  // Charging at `expiresAt` keeps all the attempts on one code in one window.
  const attemptQuota = { ...CODE_ATTEMPT_QUOTA, subject: storedCode.codeHash };
  if (!(await consumeQuota(attemptQuota, storedCode.expiresAt))) throw createCodeRefusal();
  const failureQuota = { ...DAILY_FAILURE_QUOTA, subject: emailHash };
  if (!(await consumeQuota(failureQuota, now))) {
    throw createCodeRefusal('There were too many wrong codes today. Try again tomorrow.');
  }

  const codeHash = hashCode(services.codeHashSecret, email, code);
  if (!timingSafeEqual(Buffer.from(codeHash), Buffer.from(storedCode.codeHash))) {
    throw createCodeRefusal();
  }
  await Promise.all([redeemCode(codeRef, codeHash), refundQuota(failureQuota, now)]);

  const userId = await findOrCreateAccount(email, now);
  return { token: await getAuth().createCustomToken(userId) };
}
