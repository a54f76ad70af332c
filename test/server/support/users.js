// Every test makes its own users, so test files share one database without clearing it.
import { randomUUID } from 'node:crypto';
import { MS_PER_DAY } from '@chalkpost/domain/dates';
import { CLIENT_LIMITS, TRIAL_DAYS } from '@chalkpost/domain/plans';
import { firestore } from '../../../dev/admin.js';
import { buildProfile } from '../../../functions/src/accounts/profiles.js';
import { buildLink, buildProgram } from './documents.js';

export function createEmail() {
  return `${randomUUID()}@example.com`;
}

export async function readData(path) {
  return (await firestore.doc(path).get()).data();
}

export async function listData(query) {
  return (await query.get()).docs.map((snapshot) => snapshot.data());
}

/** Returns the id of a new account, which has no role unless `accountFields` gives one. */
export async function seedUser(accountFields, displayName = '') {
  const userId = randomUUID();
  await firestore
    .batch()
    .create(firestore.doc(`accounts/${userId}`), {
      email: createEmail(),
      role: null,
      ...accountFields,
    })
    .create(firestore.doc(`users/${userId}`), buildProfile({ displayName }))
    .commit();
  return userId;
}

export function seedTrainer(accountFields) {
  const trial = {
    plan: 'trial',
    trialEndsAt: Date.now() + TRIAL_DAYS * MS_PER_DAY,
    planExpiresAt: null,
    willRenew: false,
    clientLimit: CLIENT_LIMITS.trial,
  };
  return seedUser({ role: 'trainer', ...trial, ...accountFields }, 'Tara Trainer');
}

export async function seedClient(trainerId) {
  const linkId = randomUUID();
  const clientId = await seedUser({ role: 'client', linkId }, 'Cleo Client');
  await firestore.doc(`links/${linkId}`).create(buildLink(trainerId, clientId));
  return { trainerId, clientId, linkId };
}

export async function seedLinkedUsers(trainerFields) {
  return seedClient(await seedTrainer(trainerFields));
}

export async function seedProgram(trainerId, fields) {
  const { id } = await firestore
    .collection(`users/${trainerId}/programs`)
    .add(buildProgram(fields));
  return id;
}
