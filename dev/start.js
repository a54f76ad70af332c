// `npm run dev`. With `--lan`, the servers also accept a phone on the local network.
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { DEMO_CLIENTS, DEMO_TRAINER } from './demo/people.js';
import { seedDemo } from './demo/seedDemo.js';
import { EMULATOR_HOST } from './emulators.js';
import { requireFreePort } from './processes/prerequisites.js';
import { startEmulators } from './processes/startEmulators.js';
import { exitWithError, startProcess } from './processes/startProcess.js';

const APP_PORT = 8081;
const DATA_DIRECTORY = '.cache/emulator-data';
const LAN_CONFIG_PATH = 'firebase.lan.json';

const { values: options } = parseArgs({ options: { lan: { type: 'boolean' } } });

async function writeLanConfig() {
  const configText = await readFile('firebase.dev.json', 'utf8');
  await writeFile(LAN_CONFIG_PATH, configText.replaceAll(EMULATOR_HOST, '0.0.0.0'));
  return LAN_CONFIG_PATH;
}

function createLinePrinter(pattern) {
  return (line) => pattern.test(line) && console.log(line);
}

function startMetro() {
  return startProcess({
    command: 'expo',
    args: ['start', 'dev', `--port=${APP_PORT}`, options.lan ? '--lan' : '--localhost'],
    environment: { EXPO_UNSTABLE_HEADLESS: '1', EXPO_UNSTABLE_BONJOUR: '0' },
    readyPattern: /Waiting on/,
    onLine: createLinePrinter(/bundled|error|failed|unable|warn/i),
  });
}

try {
  await requireFreePort(APP_PORT, 'the app');
  await mkdir(DATA_DIRECTORY, { recursive: true });
  await startEmulators({
    configPath: options.lan ? await writeLanConfig() : undefined,
    dataDirectory: DATA_DIRECTORY,
    onLine: createLinePrinter(/Starting emulators|Mail to|Error/),
  });
  await Promise.all([seedDemo(Date.now()), startMetro()]);
  console.log(`
Chalkpost is running. The first page load takes about a minute. Ctrl-C stops everything.

  Trainer   http://trainer.localhost:${APP_PORT}/?login=${DEMO_TRAINER.id}
  Client    http://client.localhost:${APP_PORT}/?login=${DEMO_CLIENTS[0].id}
  New user  http://localhost:${APP_PORT}/
`);
} catch (error) {
  await exitWithError(error);
}
