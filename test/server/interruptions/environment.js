// Simulates the end of a function's process. Only a write changes what a repeat finds, so stopping
// a handler before each of its writes covers every await in it.
import assert from 'node:assert/strict';
import { AsyncLocalStorage } from 'node:async_hooks';
import { randomBytes } from 'node:crypto';
import { mock } from 'node:test';
import { WriteBatch } from 'firebase-admin/firestore';
import { auth, firestore } from '../../../dev/admin.js';

// Each test file gets a project of its own, so no trigger completes an interrupted handler's work.
firestore.settings({ projectId: `demo-interruptions-${randomBytes(4).toString('hex')}` });

/** The write methods of a DocumentReference commit a WriteBatch. */
const WRITE_METHODS = [
  [WriteBatch.prototype, 'commit'],
  [firestore, 'runTransaction'],
  [firestore, 'recursiveDelete'],
  [auth, 'createUser'],
  [auth, 'deleteUser'],
];

const invocationStorage = new AsyncLocalStorage();

for (const [owner, methodName] of WRITE_METHODS) {
  const originalMethod = owner[methodName];
  mock.method(owner, methodName, function interceptWrite(...values) {
    const invocation = invocationStorage.getStore();
    if (invocation?.remainingWriteCount === 0) {
      invocation.onInterrupt();
      // Unlike a rejection, a promise that never settles runs no catch or finally block.
      return new Promise(() => {});
    }
    const write = originalMethod.apply(this, values);
    if (invocation) {
      invocation.remainingWriteCount -= 1;
      invocation.writes.push(write);
    }
    return write;
  });
}

/** Lets `runHandler` make `writeCount` writes. Resolves to whether it attempted another. */
async function runWithWriteLimit(runHandler, writeCount) {
  const writes = [];
  const isInterrupted = await new Promise((resolve, reject) => {
    const invocation = {
      remainingWriteCount: writeCount,
      writes,
      onInterrupt: () => resolve(true),
    };
    invocationStorage.run(invocation, runHandler).then(() => resolve(false), reject);
  });
  await Promise.allSettled(writes);
  return isInterrupted;
}

/**
 * Calls `runScenario(interruptHandler)` repeatedly. `interruptHandler(runHandler)` stops the handler
 * before its first write, then before its second, and so on. The last run loses only the result.
 */
export async function forEachInterruption(runScenario) {
  let writeCount = 0;
  let isInterrupted;
  async function interruptHandler(runHandler) {
    isInterrupted = await runWithWriteLimit(runHandler, writeCount);
    writeCount += 1;
  }
  do {
    await runScenario(interruptHandler);
  } while (isInterrupted);
  assert.ok(writeCount > 1, 'runHandler called none of WRITE_METHODS');
}
