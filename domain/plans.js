import { MS_PER_DAY } from './dates.js';
import { formatCount } from './format.js';
import { RefusalError } from './refusal.js';

export const TRIAL_DAYS = 14;
export const INVITE_VALIDITY_DAYS = 7;
export const PLAN_NAMES = { trial: 'Free trial', starter: 'Starter', growth: 'Growth' };
export const CLIENT_LIMITS = { trial: 10, starter: 10, growth: 50 };

/** Returns 'trial', 'starter', 'growth' or 'expired'. Expiry needs no write. */
export function getEffectivePlan({ plan, trialEndsAt, planExpiresAt }, now) {
  const expiresAt = plan === 'trial' ? trialEndsAt : planExpiresAt;
  return expiresAt != null && expiresAt <= now ? 'expired' : plan;
}

function getTrialDaysLeft({ trialEndsAt }, now) {
  const dayCount = Math.ceil((trialEndsAt - now) / MS_PER_DAY);
  // A device clock that is behind the server's would otherwise show 15 days.
  return Math.min(TRIAL_DAYS, Math.max(0, dayCount));
}

export function formatPlanStatus(account, now) {
  const plan = getEffectivePlan(account, now);
  if (plan === 'expired') return `Your ${account.plan === 'trial' ? 'trial' : 'plan'} has ended`;
  if (plan !== 'trial') return `${PLAN_NAMES[plan]} plan`;
  return `${PLAN_NAMES.trial} · ${formatCount(getTrialDaysLeft(account, now), 'day')} left`;
}

/** Returns the RefusalError that stops a trainer from using `seatCount` seats, or null. */
export function getPlanRefusal(account, seatCount, now) {
  if (getEffectivePlan(account, now) === 'expired') {
    const message = formatPlanStatus(account, now);
    return new RefusalError('plan-expired', message, 'Choose a plan to send programs and invite.');
  }
  if (seatCount > account.clientLimit) {
    return new RefusalError(
      'client-limit',
      `Your plan has room for ${account.clientLimit} clients`,
      'Upgrade, or free a seat by removing a client or revoking an invite.',
    );
  }
  return null;
}
