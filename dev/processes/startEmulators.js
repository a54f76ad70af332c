import { EMULATOR_PORTS, PROJECT_ID } from '../emulators.js';
import { requireCommand, requireFreePort } from './prerequisites.js';
import { startProcess } from './startProcess.js';

/** With `dataDirectory`, the emulators' data is kept between runs. */
export async function startEmulators({ configPath = 'firebase.dev.json', dataDirectory, onLine }) {
  requireCommand('firebase', 'The Firebase CLI');
  requireCommand('java', 'Java');
  for (const [name, port] of Object.entries(EMULATOR_PORTS)) {
    await requireFreePort(port, `the ${name} emulator`);
  }

  await startProcess({
    command: 'firebase',
    args: [
      'emulators:start',
      `--config=${configPath}`,
      `--project=${PROJECT_ID}`,
      '--only=auth,firestore,functions',
      ...(dataDirectory ? [`--import=${dataDirectory}`, '--export-on-exit'] : []),
    ],
    // The emulator starts a Node process for each concurrent call, up to 50 by default.
    environment: { FUNCTIONS_EMULATOR_PARALLEL: '6', FUNCTIONS_DISCOVERY_TIMEOUT: '60' },
    readyPattern: /All emulators ready/,
    onLine,
  });
}
