import { MS_PER_HOUR } from '@chalkpost/domain/dates';
import { RefusalError } from '@chalkpost/domain/refusal';
import { getFirestore } from 'firebase-admin/firestore';
import { buildProfile } from '../accounts/profiles.js';
import {
  addFormatVersion,
  getAccountRef,
  getInviteRef,
  getLinkRef,
  getProfileRef,
  readDocument,
} from '../database.js';
import { countClients, recordSeatChange } from '../plans/seats.js';
import { consumeQuota, refundQuota } from '../rateLimits.js';
import { createEmptySummary } from './summary.js';

const GUESS_QUOTA = { name: 'inviteGuesses', limit: 10, windowMs: MS_PER_HOUR };

/** Returns the profile of the trainer who issued `code`, if the invite can be accepted. */
async function readInvitingTrainer(code, now, transaction) {
  const invite = await readDocument(getInviteRef(code), transaction);
  const trainer = invite && (await readDocument(getAccountRef(invite.trainerId), transaction));
  if (!trainer || invite.expiresAt <= now) {
    throw new RefusalError(
      'invalid-invite',
      "Invite code didn't work",
      'Check the code, or ask your trainer for a new one.',
    );
  }
  // The invite holds a seat, but a downgrade since then can have removed it.
  if ((await countClients(trainer.id)) >= trainer.clientLimit) {
    throw new RefusalError(
      'trainer-full',
      "Your trainer's client list is full",
      'Ask them to make room, then try this code again.',
    );
  }
  return readDocument(getProfileRef(trainer.id), transaction);
}

async function createLink({ code, displayName, timeZone }, clientId, now, transaction) {
  const accountRef = getAccountRef(clientId);
  const profileRef = getProfileRef(clientId);
  const [accountSnapshot, profileSnapshot] = await transaction.getAll(accountRef, profileRef);
  if (accountSnapshot.get('role') === 'trainer') {
    throw new RefusalError('forbidden', "A trainer account can't join another trainer");
  }
  if (accountSnapshot.get('linkId')) {
    const currentLink = await readDocument(getLinkRef(accountSnapshot.get('linkId')), transaction);
    const isRetry = currentLink.inviteCode === code;
    if (isRetry) return currentLink.id;
    throw new RefusalError(
      'already-linked',
      'You already have a trainer',
      'Leave them in Settings before you join another.',
    );
  }

  const trainer = await readInvitingTrainer(code, now, transaction);
  const linkRef = getFirestore().collection('links').doc();
  transaction.create(
    linkRef,
    addFormatVersion({
      trainerId: trainer.id,
      clientId,
      trainerName: trainer.displayName,
      clientName: displayName,
      inviteCode: code,
      status: 'active',
      createdAt: now,
      endedAt: null,
      schedules: [],
      summary: createEmptySummary(timeZone),
      revision: 0,
    }),
  );
  transaction.delete(getInviteRef(code));
  recordSeatChange(trainer.id, transaction);
  transaction.update(accountRef, { role: 'client', linkId: linkRef.id });
  transaction.set(profileRef, buildProfile({ ...profileSnapshot.data(), displayName, timeZone }));
  return linkRef.id;
}

export async function acceptInvite(input, { account, now }) {
  const guessQuota = { ...GUESS_QUOTA, subject: account.id };
  if (!(await consumeQuota(guessQuota, now))) {
    throw new RefusalError('rate-limited', 'Too many wrong codes', 'Try again in an hour.');
  }
  const linkId = await getFirestore().runTransaction((transaction) =>
    createLink(input, account.id, now, transaction),
  );
  await refundQuota(guessQuota, now);
  return { linkId };
}
