import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getCallerAddress } from '../../../functions/src/callables/callerAddress.js';

const getAddress = (forwardedFor) => getCallerAddress({ 'x-forwarded-for': forwardedFor });

test('ignores the addresses that the caller put in X-Forwarded-For', () => {
  assert.equal(getAddress('198.51.100.1, 203.0.113.7'), '203.0.113.7');
});

test('treats the hosts of one IPv6 network as one caller', () => {
  assert.equal(getAddress('2001:db8:1:2::1'), getAddress('2001:db8:1:2:a:b:c:d'));
});
