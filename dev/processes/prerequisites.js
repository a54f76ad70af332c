import { once } from 'node:events';
import { createServer } from 'node:net';
import which from 'which';
import { EMULATOR_HOST } from '../emulators.js';

export function requireCommand(command, description) {
  if (!which.sync(command, { nothrow: true })) {
    throw new Error(`${description} is required, but "${command}" is not on PATH.`);
  }
}

export async function requireFreePort(port, purpose) {
  const server = createServer().listen(port, EMULATOR_HOST);
  try {
    await once(server, 'listening');
  } catch {
    throw new Error(`Port ${port} is in use, but ${purpose} needs it.`);
  }
  await once(server.close(), 'close');
}
