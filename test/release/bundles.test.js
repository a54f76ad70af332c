// Checks the output of `npm run build`.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { gzipSync } from 'node:zlib';

const MAX_WEB_GZIP_BYTES = 950_000;
const DEV_MARKERS = [
  'demo-chalkpost',
  'demo-trainer',
  'devMail',
  'devPushes',
  'devReceipts',
  'Dev panel',
  'chalkpost-dev-code-hash-secret',
];

function listFiles(directory, extension) {
  return readdirSync(directory, { recursive: true })
    .filter((path) => path.endsWith(extension))
    .map((path) => join(directory, path));
}

function readScripts(directory) {
  return listFiles(directory, '.js')
    .filter((path) => !path.includes('node_modules'))
    .map((path) => readFileSync(path, 'utf8'))
    .join('\n');
}

test('every marker occurs in dev/, so its absence from a release is meaningful', () => {
  const devSource = readScripts('dev');
  assert.deepEqual(
    DEV_MARKERS.filter((marker) => !devSource.includes(marker)),
    [],
  );
});

for (const target of ['ios', 'android', 'web', 'functions']) {
  test(`the ${target} release holds no stand-in, test login or emulator project`, () => {
    const bundle = readScripts(`dist/${target}`);
    assert.ok(bundle.includes('sendProgram'));
    assert.deepEqual(
      DEV_MARKERS.filter((marker) => bundle.includes(marker)),
      [],
    );
  });
}

test('the web JavaScript is within its size budget', () => {
  const gzipBytes = gzipSync(readScripts('dist/web')).length;
  assert.ok(gzipBytes <= MAX_WEB_GZIP_BYTES, `gzipBytes is ${gzipBytes}`);
});

test('the web release has one icon font', () => {
  assert.equal(listFiles('dist/web', '.ttf').length, 1);
});
