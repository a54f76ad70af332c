// Runs the command in the arguments against empty emulators, then stops them.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { startEmulators } from '../dev/processes/startEmulators.js';
import { exitWithError, stopAllProcesses } from '../dev/processes/startProcess.js';

const [command, ...args] = process.argv.slice(2);

try {
  await startEmulators({});
  const [exitCode] = await once(spawn(command, args, { stdio: 'inherit' }), 'exit');
  await stopAllProcesses();
  process.exit(exitCode ?? 1);
} catch (error) {
  await exitWithError(error);
}
