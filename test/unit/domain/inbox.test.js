import assert from 'node:assert/strict';
import { test } from 'node:test';
import { listInboxLinks } from '@chalkpost/domain/inbox';

function buildLink(clientName, sentAt, unreadCount = 0) {
  const lastMessage = sentAt === null ? null : { sentAt };
  return { clientName, summary: { lastMessage, unreadCounts: { trainer: unreadCount } } };
}

const LINKS = [
  buildLink('Zoë', null),
  buildLink('Ben', 1, 2),
  buildLink('Ana', null),
  buildLink('Max', 2),
];

function listNames(filter) {
  const links = listInboxLinks(LINKS, { searchText: '', isUnreadOnly: false, ...filter });
  return links.map(({ clientName }) => clientName);
}

test('threads are listed newest first, and empty ones by name', () => {
  assert.deepEqual(listNames(), ['Max', 'Ben', 'Ana', 'Zoë']);
});

test('the unread filter omits threads that have been read', () => {
  assert.deepEqual(listNames({ isUnreadOnly: true }), ['Ben']);
});

test("the search matches the client's name", () => {
  assert.deepEqual(listNames({ searchText: 'zoe' }), ['Zoë']);
});
