import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MS_PER_DAY } from '@chalkpost/domain/dates';
import { formatPlanStatus, getEffectivePlan, getPlanRefusal } from '@chalkpost/domain/plans';

const trial = { plan: 'trial', trialEndsAt: 14 * MS_PER_DAY, planExpiresAt: null, clientLimit: 10 };

test('a new trial has 14 days left, also on a slow device clock', () => {
  assert.equal(formatPlanStatus(trial, -60_000), 'Free trial · 14 days left');
});

test('a trial expires at its end time', () => {
  assert.equal(getEffectivePlan(trial, trial.trialEndsAt - 1), 'trial');
  assert.equal(getEffectivePlan(trial, trial.trialEndsAt), 'expired');
});

test('a paid plan outlasts the trial', () => {
  const account = { ...trial, plan: 'growth', planExpiresAt: 40 * MS_PER_DAY };
  assert.equal(getEffectivePlan(account, 20 * MS_PER_DAY), 'growth');
});

test('the last seat is allowed, and the next is refused', () => {
  assert.equal(getPlanRefusal(trial, 10, 0), null);
  assert.equal(getPlanRefusal(trial, 11, 0).reason, 'client-limit');
});
