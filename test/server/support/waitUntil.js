import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';

const TIMEOUT_MS = 60_000;
const POLL_INTERVAL_MS = 100;

/** Polls `readValue` until it returns `expected`, and fails with the difference on timeout. */
export async function waitUntilEqual(readValue, expected) {
  const deadline = Date.now() + TIMEOUT_MS;
  while (Date.now() < deadline) {
    if (isDeepStrictEqual(await readValue(), expected)) return;
    await sleep(POLL_INTERVAL_MS);
  }
  assert.deepEqual(await readValue(), expected);
}
