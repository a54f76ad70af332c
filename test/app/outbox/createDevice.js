import { mergeSessionVersions } from '@chalkpost/domain/workout/merge';
import { createSessionItem, sessionSender } from '../../../src/services/senders/sessionSender';
import { createOutbox } from '../../../src/store/outbox/createOutbox';
import { buildSession, buildSetChange } from '../../unit/workout/builders';
import { createMemoryStorage } from '../support/createMemoryStorage';

export const SESSION = buildSession();
export const SESSION_PATH = `users/client/sessions/${SESSION.id}`;

/** A phone that logs sets of SESSION through a real outbox. `entries` is its storage. */
export async function createDevice(database, { senders } = {}) {
  const entries = new Map();
  const storage = createMemoryStorage(entries);
  const device = { entries, items: [], isOnline: true, isStorageFull: false, now: 1000 };
  let processId = 0;

  device.freeStorage = async () => {};

  device.signIn = async () => {
    const ownProcessId = processId;
    const isAlive = () => ownProcessId === processId;
    async function setItem(key, value) {
      if (!isAlive()) await new Promise(() => {});
      if (device.isStorageFull) throw new Error('database or disk is full');
      await storage.setItem(key, value);
    }
    device.outbox = await createOutbox({
      storage: { ...storage, setItem },
      senders: { session: sessionSender, ...senders },
      context: { database, userId: 'client' },
      isOnline: () => isAlive() && device.isOnline,
      onChange: (items) => isAlive() && Object.assign(device, { items }),
      freeStorage: () => device.freeStorage(),
      getTime: () => device.now,
    });
    device.outbox.start();
  };

  /** Kills the process, which gets no chance to clean up, and starts a new one. */
  device.restart = () => {
    processId += 1;
    return device.signIn();
  };

  device.setOnline = (isOnline) => {
    device.isOnline = isOnline;
    device.outbox.flush();
  };

  device.getSession = () =>
    mergeSessionVersions([
      SESSION,
      ...device.items.filter(({ kind }) => kind === 'session').map(({ payload }) => payload),
    ]);

  device.logSet = async (options) => {
    await device.outbox.enqueue(
      createSessionItem(buildSetChange(device.getSession(), { now: device.now, ...options })),
    );
    device.outbox.flush();
  };

  device.listStates = () => device.items.map(({ syncState }) => syncState);

  await device.signIn();
  return device;
}
