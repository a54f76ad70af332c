import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';
import * as devEntry from '../../../dev/functions/index.js';
import * as releaseEntry from '../../../functions/index.js';
import { createFunctions } from '../../../functions/src/createFunctions.js';

const ENTRY_PATH = 'functions/index.js';

/** Lists the npm packages that the release entry loads before any dynamic import. */
async function listStartupPackages() {
  const { metafile } = await build({
    absWorkingDir: fileURLToPath(new URL('../../..', import.meta.url)),
    entryPoints: [ENTRY_PATH],
    bundle: true,
    packages: 'external',
    format: 'esm',
    platform: 'node',
    metafile: true,
    write: false,
  });
  const modulePaths = new Set([ENTRY_PATH]);
  const packageNames = new Set();
  for (const modulePath of modulePaths) {
    for (const { path, kind, external } of metafile.inputs[modulePath].imports) {
      if (kind === 'dynamic-import' || path.startsWith('node:')) continue;
      if (external) packageNames.add(path.split('/')[0]);
      else modulePaths.add(path);
    }
  }
  return [...packageNames].sort();
}

for (const [name, entry] of Object.entries({ releaseEntry, devEntry })) {
  test(`${name} exports every function`, () => {
    assert.deepEqual(Object.keys(entry), Object.keys(createFunctions({})).sort());
  });
}

describe('the release entry', () => {
  test('caps the instances of every function', () => {
    const uncappedNames = Object.keys(releaseEntry).filter(
      (name) => !Number.isInteger(releaseEntry[name].__endpoint.maxInstances),
    );

    assert.deepEqual(uncappedNames, []);
  });

  test('retries the events of every trigger', () => {
    const triggers = Object.values(releaseEntry).flatMap(
      (item) => item.__endpoint.eventTrigger ?? [],
    );

    assert.deepEqual(new Set(triggers.map(({ retry }) => retry)), new Set([true]));
  });

  test('answers no call while a setting is missing', async () => {
    const request = { data: { email: 'sam@example.com' }, rawRequest: { headers: {} } };

    await assert.rejects(releaseEntry.requestCode.run(request), /CODE_HASH_SECRET is missing/);
  });

  test('loads no parser, reader or mail library at start-up', async () => {
    assert.deepEqual(await listStartupPackages(), [
      '@chalkpost',
      'firebase-admin',
      'firebase-functions',
      'zod',
    ]);
  });
});
