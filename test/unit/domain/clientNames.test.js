import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getNameQualifier } from '@chalkpost/domain/clientNames';

const CREATED_AT = new Date(2026, 2, 5, 12).getTime();

function buildLink(clientName, inviteCode) {
  return { id: inviteCode, clientName, inviteCode, createdAt: CREATED_AT };
}

function listQualifiers(links) {
  return links.map((link) => getNameQualifier(link, links));
}

test('a unique name has no qualifier', () => {
  const links = [buildLink('Sam Rivera', 'ACDEFG'), buildLink('Sam Okoye', 'HJKMNP')];

  assert.deepEqual(listQualifiers(links), [null, null]);
});

test('equal names that joined on one date have different qualifiers', () => {
  const links = [buildLink('Sam Rivera', 'ACDEFG'), buildLink('Sam Rivera', 'HJKMNP')];

  assert.deepEqual(listQualifiers(links), [
    'Joined 5 Mar 2026 · ACDEFG',
    'Joined 5 Mar 2026 · HJKMNP',
  ]);
});

test('names that differ only in case are qualified', () => {
  const links = [buildLink('Sam', 'ACDEFG'), buildLink('sam', 'HJKMNP')];

  assert.match(getNameQualifier(links[0], links), /ACDEFG/);
});
