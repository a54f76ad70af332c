import { MS_PER_DAY } from '@chalkpost/domain/dates';
import { CLIENT_LIMITS, TRIAL_DAYS } from '@chalkpost/domain/plans';
import { RefusalError } from '@chalkpost/domain/refusal';
import { getFirestore } from 'firebase-admin/firestore';
import { getAccountRef, getProfileRef } from '../database.js';
import { buildProfile } from './profiles.js';

export async function createTrainer({ displayName, timeZone }, { account, now }) {
  const accountRef = getAccountRef(account.id);
  const profileRef = getProfileRef(account.id);
  await getFirestore().runTransaction(async (transaction) => {
    const [accountSnapshot, profileSnapshot] = await transaction.getAll(accountRef, profileRef);
    const role = accountSnapshot.get('role');
    if (role === 'client') throw new RefusalError('forbidden', 'This is a client account');
    // A retry succeeds without restarting the trial.
    if (role === 'trainer') return;

    transaction.update(accountRef, {
      role: 'trainer',
      plan: 'trial',
      trialEndsAt: now + TRIAL_DAYS * MS_PER_DAY,
      planExpiresAt: null,
      willRenew: false,
      clientLimit: CLIENT_LIMITS.trial,
      receiptId: null,
    });
    transaction.set(profileRef, buildProfile({ ...profileSnapshot.data(), displayName, timeZone }));
  });
  return {};
}
