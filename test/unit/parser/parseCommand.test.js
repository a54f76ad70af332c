import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { listSlots } from './helpers.js';

const COMMAND_PATH = fileURLToPath(new URL('../../../dev/commands/parse.js', import.meta.url));
const directory = mkdtempSync(join(tmpdir(), 'parse-command-'));
const programPath = join(directory, 'program.txt');
writeFileSync(programPath, 'Squat 3x5 @ 225');
after(() => rmSync(directory, { recursive: true }));

function runCommand(...commandArguments) {
  const { status, stdout, stderr } = spawnSync(
    process.execPath,
    [COMMAND_PATH, ...commandArguments],
    { encoding: 'utf8' },
  );
  const results = stdout
    .split('\n')
    .filter(Boolean)
    .map((line) => JSON.parse(line));
  return { status, results, stderr };
}

test('--unit sets the unit of a bare load', () => {
  const { results } = runCommand('--unit', 'lb', programPath);
  assert.equal(listSlots(results[0])[0].loadUnit, 'lb');
});

test('an unreadable file is reported with its cause, and the next file is still read', () => {
  const { status, results } = runCommand(join(directory, 'missing.txt'), programPath);
  assert.equal(status, 1);
  assert.match(results[0].cause, /ENOENT/);
  assert.equal(results[1].text, 'Squat 3x5 @ 225');
});

test('no file prints the usage', () => {
  const { status, stderr } = runCommand();
  assert.equal(status, 2);
  assert.match(stderr, /Usage/);
});
