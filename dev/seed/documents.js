import { addFormatVersion } from '../../functions/src/database.js';
import { firestore } from '../admin.js';
import { EMULATOR_HOST, EMULATOR_PORTS } from '../emulators.js';

const BATCH_SIZE = 200;

/** Writes `[path, fields]` pairs. An `id` field is dropped, since the path holds it. */
export async function seedDocuments(entries) {
  for (let index = 0; index < entries.length; index += BATCH_SIZE) {
    const batch = firestore.batch();
    for (const [path, { id, ...fields }] of entries.slice(index, index + BATCH_SIZE)) {
      batch.set(firestore.doc(path), addFormatVersion(fields));
    }
    await batch.commit();
  }
}

async function sendHubCommand(command) {
  const url = `http://${EMULATOR_HOST}:${EMULATOR_PORTS.hub}/functions/${command}`;
  const response = await fetch(url, { method: 'PUT' });
  if (!response.ok) throw new Error(`${command} failed with status ${response.status}`);
}

/** Runs a bulk `seed` with all triggers off, so nothing else may use the emulators meanwhile. */
export async function runWithoutTriggers(seed) {
  await sendHubCommand('disableBackgroundTriggers');
  try {
    return await seed();
  } finally {
    await sendHubCommand('enableBackgroundTriggers');
  }
}

/** Reloads the functions and replaces their processes, as a deployment does. */
export function restartFunctions() {
  return sendHubCommand('enableBackgroundTriggers');
}
