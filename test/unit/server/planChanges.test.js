import assert from 'node:assert/strict';
import { test } from 'node:test';
import { shouldApplyPurchase } from '../../../functions/src/plans/planChanges.js';

const NOW = 100;
const TRIAL = { plan: 'trial', trialEndsAt: 200, clientLimit: 10, receiptId: null };
const STARTER = { plan: 'starter', planExpiresAt: 200, clientLimit: 10, receiptId: 'current' };
const GROWTH = { ...STARTER, plan: 'growth', clientLimit: 50 };
const GRANTED = { ...GROWTH, planExpiresAt: null, receiptId: null };

const CASES = [
  ['a purchase replaces the trial', TRIAL, 'starter', 150, true],
  ['an expired receipt does not end the trial', TRIAL, 'growth', NOW, false],
  ['an upgrade applies even if it ends sooner', STARTER, 'growth', 150, true],
  ['a downgrade that was bought later applies', GROWTH, 'starter', 201, true],
  ['an older receipt does not downgrade', GROWTH, 'starter', 150, false],
  [
    'a valid receipt replaces a lapsed plan',
    { ...GROWTH, planExpiresAt: NOW },
    'starter',
    150,
    true,
  ],
  [
    "a smaller plan does not replace an operator's open-ended grant",
    GRANTED,
    'starter',
    900,
    false,
  ],
];

for (const [title, account, planId, expiresAt, expected] of CASES) {
  test(title, () => {
    assert.equal(
      shouldApplyPurchase(account, { receiptId: 'other', planId, expiresAt }, NOW),
      expected,
    );
  });
}
