import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { deleteDoc, doc, getDoc, getDocs, query, setDoc, where } from 'firebase/firestore';
import { ACTOR_NAMES, buildLinkedUsers, createActor } from '../support/actors.js';
import { describeDocuments } from './documentKinds.js';
import { getDatabase, isAllowed, seedDocuments } from './environment.js';

const ACTORS = ACTOR_NAMES.map((name) => createActor(name, name));
const CLIENT = ['client', 'formerClient'];
const TRAINER = ['trainer', 'formerTrainer'];
const PARTIES = [...CLIENT, ...TRAINER];

const allowReads = (actors) => ({ get: actors, list: actors });
const allowWrites = (actors) => ({ create: actors, update: actors, delete: actors });

const COACHING_ACCESS = { ...allowReads(['client', ...TRAINER]), ...allowWrites(['trainer']) };
const LOG_ACCESS = { ...allowReads([...CLIENT, 'trainer']), ...allowWrites(CLIENT) };

/** The actors who may perform each operation. All others must be denied. */
const EXPECTED_ACCESS = {
  // A deleted user's get finds no document.
  clientAccount: { get: [...CLIENT, 'deletedClient'] },
  trainerAccount: { get: [...TRAINER, 'deletedTrainer'] },
  profile: { get: CLIENT, update: CLIENT },
  invite: allowReads(TRAINER),
  link: allowReads(PARTIES),
  assignment: allowReads(['client', ...TRAINER]),
  habit: COACHING_ACCESS,
  template: COACHING_ACCESS,
  message: { ...allowReads(PARTIES), create: ['client', 'trainer'] },
  readCursor: { ...allowReads(PARTIES), create: CLIENT, update: CLIENT },
  program: { ...allowReads(TRAINER), ...allowWrites(TRAINER) },
  note: { ...allowReads(TRAINER), ...allowWrites(TRAINER) },
  session: LOG_ACCESS,
  habitEntry: LOG_ACCESS,
  checkIn: LOG_ACCESS,
  photo: LOG_ACCESS,
  media: LOG_ACCESS,
  deletedPhoto: { ...allowReads(CLIENT), create: CLIENT, update: CLIENT },
  consent: LOG_ACCESS,
  health: LOG_ACCESS,
  signInCode: {},
  rateLimit: {},
  pushToken: {},
  pushClaim: {},
  receipt: {},
  deletionJob: {},
  unknownRootDocument: {},
  unknownUserDocument: {},
  unknownLinkDocument: {},
};

const OPERATIONS = {
  get: (ref) => getDoc(ref),
  list: (ref, { data, filterFields = [] }) =>
    getDocs(query(ref.parent, ...filterFields.map((field) => where(field, '==', data[field])))),
  create: (ref, { data }) => setDoc(ref, data),
  update: (ref, { data }) => setDoc(ref, data),
  delete: (ref) => deleteDoc(ref),
};

function buildInitialDocuments({ ids, userId, changes }, kind, operation) {
  const { path, data } = describeDocuments(ids, userId)[kind];
  const documents = { ...buildLinkedUsers(ids), [path]: data, ...changes };
  return operation === 'create' ? { ...documents, [path]: null } : documents;
}

function tryOperation({ ids, userId }, kind, operation) {
  const description = describeDocuments(ids, userId)[kind];
  return isAllowed(OPERATIONS[operation](doc(getDatabase(userId), description.path), description));
}

for (const [kind, access] of Object.entries(EXPECTED_ACCESS)) {
  describe(kind, () => {
    for (const operation of Object.keys(OPERATIONS)) {
      const expectedNames = access[operation] ?? [];

      test(`${operation} is allowed for ${expectedNames.join(', ') || 'nobody'}`, async () => {
        const documentSets = ACTORS.map((actor) => buildInitialDocuments(actor, kind, operation));
        await seedDocuments(Object.assign({}, ...documentSets));

        const results = await Promise.all(
          ACTORS.map((actor) => tryOperation(actor, kind, operation)),
        );

        const allowedNames = ACTORS.filter((_, index) => results[index]).map(({ name }) => name);
        assert.deepEqual(allowedNames.toSorted(), expectedNames.toSorted());
      });
    }
  });
}
