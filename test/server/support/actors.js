// The callers that the access tables of the rules and of the callables are tested with.
import { buildProfile } from '../../../functions/src/accounts/profiles.js';
import { buildConsent, buildLink } from './documents.js';

const TRAINER_ACCOUNT = { role: 'trainer', plan: 'starter', planExpiresAt: null, clientLimit: 10 };

export function createIds(prefix) {
  return {
    trainerId: `${prefix}-trainer`,
    clientId: `${prefix}-client`,
    otherId: `${prefix}-other`,
    linkId: `${prefix}-link`,
  };
}

/** Returns by path: a trainer, their client who shares steps, and an unrelated trainer `otherId`. */
export function buildLinkedUsers({ trainerId, clientId, otherId, linkId }) {
  return {
    [`accounts/${trainerId}`]: TRAINER_ACCOUNT,
    [`accounts/${clientId}`]: { role: 'client', linkId },
    [`accounts/${otherId}`]: TRAINER_ACCOUNT,
    [`links/${linkId}`]: buildLink(trainerId, clientId),
    [`users/${clientId}`]: buildProfile({ displayName: 'Cleo Client' }),
    [`users/${clientId}/consents/${linkId}`]: buildConsent(linkId),
  };
}

function removeRole({ otherId }) {
  return { [`accounts/${otherId}`]: { role: null } };
}

function addFellowClient({ trainerId, otherId, linkId }) {
  return {
    [`accounts/${otherId}`]: { role: 'client', linkId: `${linkId}2` },
    [`links/${linkId}2`]: buildLink(trainerId, otherId),
  };
}

function moveClientToNewTrainer({ trainerId, clientId, otherId, linkId }) {
  return {
    [`accounts/${clientId}`]: { role: 'client', linkId: `${linkId}2` },
    [`links/${linkId}`]: buildLink(trainerId, clientId, { status: 'removed', summary: null }),
    [`links/${linkId}2`]: buildLink(otherId, clientId),
  };
}

/** The state right after a deletion starts, when all else is still in place. */
function deleteAccounts({ trainerId, clientId }) {
  return { [`accounts/${trainerId}`]: null, [`accounts/${clientId}`]: null };
}

/** The id that each actor calls with, and how their documents differ from buildLinkedUsers. */
const ACTOR_DEFINITIONS = {
  signedOut: {},
  withoutRole: { idName: 'otherId', buildChanges: removeRole },
  client: { idName: 'clientId' },
  trainer: { idName: 'trainerId' },
  stranger: { idName: 'otherId' },
  fellowClient: { idName: 'otherId', buildChanges: addFellowClient },
  formerClient: { idName: 'clientId', buildChanges: moveClientToNewTrainer },
  formerTrainer: { idName: 'trainerId', buildChanges: moveClientToNewTrainer },
  newTrainer: { idName: 'otherId', buildChanges: moveClientToNewTrainer },
  deletedClient: { idName: 'clientId', buildChanges: deleteAccounts },
  deletedTrainer: { idName: 'trainerId', buildChanges: deleteAccounts },
};

export const ACTOR_NAMES = Object.keys(ACTOR_DEFINITIONS);

/** `idPrefix` gives the actor their own users and link. In `changes`, null is a deleted document. */
export function createActor(name, idPrefix) {
  const { idName, buildChanges } = ACTOR_DEFINITIONS[name];
  const ids = createIds(idPrefix);
  return { name, ids, userId: ids[idName] ?? null, changes: buildChanges?.(ids) };
}
