// Node 20 takes a directory and Node 22 takes a glob, so the test files are listed explicitly.
import { spawnSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';

const [testDirectory] = process.argv.slice(2);
const testFiles = readdirSync(testDirectory, { recursive: true })
  .filter((path) => path.endsWith('.test.js'))
  .map((path) => join(testDirectory, path));

const { status } = spawnSync(
  process.execPath,
  ['--test', '--test-reporter=spec', '--test-concurrency=2', ...testFiles],
  { stdio: 'inherit' },
);
process.exit(status ?? 1);
