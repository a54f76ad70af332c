import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { OFFLINE_ENVIRONMENT } from '../emulators.js';

const RETAINED_LINE_COUNT = 30;
const stopFunctions = new Set();

export async function stopAllProcesses() {
  await Promise.all([...stopFunctions].map((stopProcess) => stopProcess()));
}

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
  process.on(signal, async () => {
    await stopAllProcesses();
    process.exit(130);
  });
}

/** Prints `error`, stops every started process and exits with status 1. */
export async function exitWithError(error) {
  console.error(error.message);
  await stopAllProcesses();
  process.exit(1);
}

/** Starts a server process and resolves once a line of its output matches `readyPattern`. */
export function startProcess({ command, args, environment, readyPattern, onLine }) {
  // In its own process group the child gets exactly one SIGINT; a second makes the Firebase CLI
  // exit without stopping Java.
  const child = spawn(command, args, {
    detached: true,
    stdio: ['ignore', 'pipe', 'pipe'],
    env: { ...process.env, ...OFFLINE_ENVIRONMENT, ...environment },
  });
  const exit = once(child, 'exit');
  let recentLines = [];
  let isStopping = false;

  async function stopProcess() {
    if (!isStopping) child.kill('SIGINT');
    isStopping = true;
    await exit;
  }
  stopFunctions.add(stopProcess);

  exit.then(([exitCode]) => {
    if (isStopping) return;
    exitWithError(new Error(`${recentLines.join('\n')}\n${command} exited with code ${exitCode}.`));
  });

  return new Promise((resolve) => {
    for (const input of [child.stdout, child.stderr]) {
      createInterface({ input }).on('line', (line) => {
        recentLines = [...recentLines, line].slice(-RETAINED_LINE_COUNT);
        onLine?.(line);
        if (readyPattern.test(line)) resolve();
      });
    }
  });
}
