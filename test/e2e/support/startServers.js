import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { promisify } from 'node:util';
import sirv from 'sirv';
import { EMULATOR_HOST, OFFLINE_ENVIRONMENT } from '../../../dev/emulators.js';
import { startEmulators } from '../../../dev/processes/startEmulators.js';
import { APP_PORT } from './environment.js';

function exportDevEntry() {
  return promisify(execFile)('expo', ['export', '--platform=web'], {
    cwd: 'dev',
    env: { ...process.env, ...OFFLINE_ENVIRONMENT },
  });
}

/** Starts empty emulators and serves a production build of the dev entry. */
export async function startServers() {
  await Promise.all([startEmulators({}), exportDevEntry()]);
  const server = createServer(sirv('dev/dist', { single: true, etag: true }));
  await once(server.listen(APP_PORT, EMULATOR_HOST), 'listening');
}
