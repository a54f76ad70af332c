import assert from 'node:assert/strict';
import { test } from 'node:test';
import { insertIntoComposer, listThreadRows } from '@chalkpost/domain/thread';

function buildMessage(id, localTime) {
  return { id, senderId: 'me', sentAt: Date.parse(`2027-03-${localTime}`) };
}

const messages = [
  buildMessage('c', '02T00:05'),
  buildMessage('b', '01T23:55'),
  buildMessage('a', '01T08:00'),
];

function listRowField(field, options) {
  const rows = listThreadRows({
    messages,
    queuedMessages: [],
    userId: 'me',
    readCursor: 0,
    ...options,
  });
  return rows.map((row) => row[field]);
}

test('the oldest message of each local day starts that day', () => {
  assert.deepEqual(listRowField('isFirstOfDay'), [true, false, true]);
});

test('messages up to the read cursor are read', () => {
  assert.deepEqual(listRowField('delivery', { readCursor: messages[1].sentAt }), [
    'sent',
    'read',
    'read',
  ]);
});

test('queued messages come last, and a delivered one shows once', () => {
  const queuedMessages = [
    messages[0],
    buildMessage('d', '02T09:00'),
    buildMessage('e', '02T09:01'),
  ];
  assert.deepEqual(listRowField('id', { queuedMessages }), ['e', 'd', 'c', 'b', 'a']);
});

test('a draft goes after what the trainer typed', () => {
  assert.equal(insertIntoComposer('Hi Sam ', 'Draft'), 'Hi Sam\n\nDraft');
});

test('a new draft replaces an unedited one', () => {
  assert.equal(insertIntoComposer('Hi\n\nFirst', 'Costs $& more', 'First'), 'Hi\n\nCosts $& more');
});

test('a new draft keeps an edited one', () => {
  assert.equal(insertIntoComposer('Rest it up', 'Second', 'Rest up'), 'Rest it up\n\nSecond');
});
