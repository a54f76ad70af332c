import { randomBytes } from 'node:crypto';
import { MS_PER_DAY } from '@chalkpost/domain/dates';
import { CLIENT_LIMITS, TRIAL_DAYS } from '@chalkpost/domain/plans';
import { buildProfile } from '../../functions/src/accounts/profiles.js';
import { createEmptySummary } from '../../functions/src/links/summary.js';
import { auth } from '../admin.js';
import { seedDocuments } from './documents.js';

const LOCAL_TIME_ZONE = Intl.DateTimeFormat().resolvedOptions().timeZone;

export function createSeedId() {
  return randomBytes(8).toString('hex');
}

async function seedUser({ id = createSeedId(), name, timeZone = LOCAL_TIME_ZONE, account }) {
  const email = `${id}@example.com`;
  await auth.createUser({ uid: id, email });
  await seedDocuments([
    [`accounts/${id}`, { email, createdAt: Date.now(), ...account }],
    [`users/${id}`, buildProfile({ displayName: name, timeZone })],
  ]);
  return { id, name, email, timeZone };
}

/** Seeds a trainer on a new trial. `account` overrides fields of the account document. */
export function seedTrainer({ name = 'Alex Morgan', account, ...user } = {}) {
  const trial = {
    role: 'trainer',
    plan: 'trial',
    trialEndsAt: Date.now() + TRIAL_DAYS * MS_PER_DAY,
    planExpiresAt: null,
    willRenew: false,
    clientLimit: CLIENT_LIMITS.trial,
    receiptId: null,
  };
  return seedUser({ ...user, name, account: { ...trial, ...account } });
}

/** Seeds a client who is linked to `trainer`. */
export async function seedClient(trainer, { name = 'Sam Rivera', linkedAt, ...user } = {}) {
  const linkId = createSeedId();
  const client = await seedUser({ ...user, name, account: { role: 'client', linkId } });
  const link = {
    trainerId: trainer.id,
    clientId: client.id,
    trainerName: trainer.name,
    clientName: name,
    inviteCode: 'ACDEFG',
    status: 'active',
    createdAt: linkedAt ?? Date.now(),
    endedAt: null,
    schedules: [],
    summary: createEmptySummary(client.timeZone),
    revision: 0,
  };
  await seedDocuments([[`links/${linkId}`, link]]);
  return { ...client, linkId, trainerId: trainer.id };
}
