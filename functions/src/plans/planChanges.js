import { CLIENT_LIMITS, getEffectivePlan } from '@chalkpost/domain/plans';

export const PAID_PLAN_IDS = ['starter', 'growth'];

/** Returns the account fields of a paid plan. `receiptId` is null if an operator grants it. */
export function buildPlanFields({ planId, expiresAt, willRenew, receiptId }) {
  return {
    plan: planId,
    planExpiresAt: expiresAt,
    willRenew,
    clientLimit: CLIENT_LIMITS[planId],
    receiptId,
  };
}

/** Decides whether a verified `purchase` becomes the plan of `account`. */
export function shouldApplyPurchase(account, purchase, now) {
  // The store's word on the current subscription holds: a renewal, a cancellation or an expiry.
  if (purchase.receiptId === account.receiptId) return true;
  if (purchase.expiresAt <= now) return false;
  if (!PAID_PLAN_IDS.includes(getEffectivePlan(account, now))) return true;

  const isLarger = CLIENT_LIMITS[purchase.planId] > account.clientLimit;
  const isLonger = purchase.expiresAt > (account.planExpiresAt ?? Infinity);
  return isLarger || isLonger;
}
