import assert from 'node:assert/strict';
import { test } from 'node:test';
import { applyPhotoItems, groupPhotosByDate } from '@chalkpost/domain/tracking/photos';

const UPLOAD = { id: 'p', takenAt: 1 };
const STORED_PHOTO = { ...UPLOAD, storagePath: 'users/c/media/p' };

test('a failed upload is listed with the key that retries it', () => {
  const photos = applyPhotoItems([], [{ key: 'photo:p', payload: UPLOAD, syncState: 'refused' }]);
  assert.deepEqual(photos, [{ ...UPLOAD, syncState: 'refused', outboxKey: 'photo:p' }]);
});

test('a synced upload does not restore a photo that another device deleted', () => {
  assert.deepEqual(applyPhotoItems([], [{ payload: UPLOAD, syncState: 'synced' }]), []);
});

test('a queued deletion hides the stored photo', () => {
  const item = { payload: { id: 'p', isDeleted: true }, syncState: 'pending' };
  assert.deepEqual(applyPhotoItems([STORED_PHOTO], [item]), []);
});

test("photos are grouped by the date in the client's time zone", () => {
  const photos = ['2026-02-03T02:00Z', '2026-02-02T20:00Z'].map((time) => ({
    takenAt: Date.parse(time),
  }));
  assert.deepEqual(
    groupPhotosByDate(photos, 'America/New_York').map(({ date }) => date),
    ['2026-02-02'],
  );
});
