import { MS_PER_DAY } from '@chalkpost/domain/dates';
import { generateDailyValues } from '../../../dev/seed/healthValues';
import { parseProgramText } from '../../../functions/src/parser';
import { buildScenario, CLIENT_NAME, TRAINER_NAME } from '../../support/screens/buildScenario';
import { createMemoryDatabase } from './createMemoryDatabase';
import { createMemoryStorage } from './createMemoryStorage';

const JPEG_URI = 'data:image/jpeg;base64,/9j/2Q==';
const { timeZone } = Intl.DateTimeFormat().resolvedOptions();

/** A value whose one subscriber is called now and on each `setValue`. */
function createObservable(initialValue) {
  let value = initialValue;
  let listener = null;
  return {
    subscribe(onChange) {
      listener = onChange;
      onChange(value);
      return () => (listener = null);
    },
    async setValue(nextValue) {
      value = nextValue;
      listener?.(value);
    },
  };
}

function buildUserEntries(userId, displayName, accountFields) {
  const notifications = { program: true, message: true, checkIn: true };
  return [
    [`accounts/${userId}`, { email: `${userId}@example.com`, ...accountFields }],
    [`users/${userId}`, { displayName, unit: null, timeZone, notifications }],
  ];
}

function buildAccountEntries(now) {
  const trial = { plan: 'trial', trialEndsAt: now + MS_PER_DAY, planExpiresAt: null };
  return [
    ...buildUserEntries('trainer', TRAINER_NAME, { role: 'trainer', clientLimit: 10, ...trial }),
    ...buildUserEntries('client', CLIENT_NAME, { role: 'client', linkId: 'link' }),
    ...buildUserEntries('newTrainer', 'Alex', { role: 'trainer', clientLimit: 10, ...trial }),
    ...buildUserEntries('unlinkedClient', 'Sam', { role: 'client', linkId: null }),
    ...buildUserEntries('newUser', '', { role: null }),
  ];
}

const CALLABLES = {
  parseProgram: ({ text, unit }) => parseProgramText(text, { unit }),
  requestCode: () => ({}),
};

/** Returns in-memory `services` signed in as `userId`, and the `params` of their scenario. */
export function createMemoryServices(userId, databaseStatus) {
  const now = Date.now();
  const { entries, messages, params } = buildScenario({
    trainer: { id: 'trainer' },
    client: { id: 'client', linkId: 'link', timeZone },
    inviteCode: 'ACDEFG',
    thumbnail: JPEG_URI,
    now,
  });
  const messageEntries = messages.map((message, index) => [
    `links/link/messages/${index}`,
    message,
  ]);
  const allEntries = [...buildAccountEntries(now), ...entries, ...messageEntries];

  const services = {
    api: { call: async (name, input) => CALLABLES[name](input) },
    auth: createObservable(userId),
    database: createMemoryDatabase(allEntries, databaseStatus),
    network: createObservable(true),
    storage: createMemoryStorage(),
    mediaStore: { getUrl: async () => JPEG_URI },
    push: { register: async () => null, subscribe: () => () => {} },
    billing: {
      getPlans: async () => ['starter', 'growth'].map((id) => ({ id, priceText: '$19' })),
      status: async () => null,
    },
    health: {
      name: 'Health Connect',
      source: 'healthConnect',
      readDailyValues: async (...range) => generateDailyValues(...range),
    },
  };
  return { services, params };
}
