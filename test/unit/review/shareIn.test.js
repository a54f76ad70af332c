import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MS_PER_DAY } from '@chalkpost/domain/dates';
import { claimPendingImports, getSharedText } from '@chalkpost/domain/review/pendingImports';

const TEXT = 'Mon: Squat 5x5 @ 75% & dips BW+10\nTue rest? #1';
const PENDING_IMPORT = { id: 'share', userId: null, text: TEXT, receivedAt: 0 };

for (const address of ['chalkpost://share', 'chalkpost:///share', 'https://example.com/share']) {
  test(`${address} carries its text unchanged`, () => {
    assert.equal(getSharedText(`${address}?text=${encodeURIComponent(TEXT)}`), TEXT);
  });
}

test('other links carry no text', () => {
  const urls = [
    null,
    'chalkpost://share',
    'chalkpost://chat?text=hi',
    'chalkpost://dataUrl=key#text',
  ];
  assert.deepEqual(urls.map(getSharedText), [null, null, null, null]);
});

test('the user who signs in claims what was shared shortly before', () => {
  assert.deepEqual(claimPendingImports([PENDING_IMPORT], 'alex', 600_000), [
    { ...PENDING_IMPORT, userId: 'alex' },
  ]);
});

test('nobody claims what was shared a day before', () => {
  assert.deepEqual(claimPendingImports([PENDING_IMPORT], 'alex', MS_PER_DAY), []);
});
