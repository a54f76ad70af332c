import { MS_PER_DAY } from '@chalkpost/domain/dates';
import { CLIENT_LIMITS, TRIAL_DAYS } from '@chalkpost/domain/plans';
import { RefusalError } from '@chalkpost/domain/refusal';

const PLANS = [
  { id: 'starter', priceText: '$19' },
  { id: 'growth', priceText: '$49' },
];
const BILLING_PERIOD_MS = 30 * MS_PER_DAY;

/** A store with one subscription for each user, which the dev functions verify in `devReceipts`. */
export function createDevBilling({ firebase, adminDatabase, api }) {
  let nextOutcome = 'success';
  const getUserId = () => firebase.auth.currentUser.uid;
  const getReceipt = () => `receipt-${getUserId()}`;
  const getReceiptPath = () => `devReceipts/${getReceipt()}`;

  async function readStatus() {
    const subscription = await adminDatabase.read({ path: getReceiptPath() });
    return subscription && { ...subscription, receipt: getReceipt() };
  }

  async function changeSubscription(changes) {
    if (!(await readStatus())) return;
    await adminDatabase.write(getReceiptPath(), changes, { merge: true });
    await api.call('verifyPurchase', { receipt: getReceipt() });
  }

  function changeTrainerAccount(changes) {
    return adminDatabase.update(`accounts/${getUserId()}`, (account) =>
      account.role === 'trainer' ? { ...account, ...changes } : null,
    );
  }

  return {
    getPlans: async () => PLANS,
    status: readStatus,
    restore: async () => (await readStatus())?.receipt ?? null,

    async purchase(planId) {
      const outcome = nextOutcome;
      nextOutcome = 'success';
      if (outcome === 'dismissed') return null;
      if (outcome === 'declined') {
        throw new RefusalError(
          'declined',
          "The payment didn't go through",
          'Your plan is unchanged.',
        );
      }
      const expiresAt = Date.now() + BILLING_PERIOD_MS;
      await adminDatabase.write(getReceiptPath(), { planId, expiresAt, willRenew: true });
      return getReceipt();
    },

    /** What the dev panel can simulate, by button label. */
    simulations: {
      'Decline next purchase': () => (nextOutcome = 'declined'),
      'Dismiss next purchase': () => (nextOutcome = 'dismissed'),
      'Cancel renewal': () => changeSubscription({ willRenew: false }),
      'Expire plan': async () => {
        const yesterday = Date.now() - MS_PER_DAY;
        await changeTrainerAccount({ trialEndsAt: yesterday });
        await changeSubscription({ expiresAt: yesterday, willRenew: false });
      },
      'Start a new trial': async () => {
        await adminDatabase.remove(getReceiptPath());
        await changeTrainerAccount({
          plan: 'trial',
          trialEndsAt: Date.now() + TRIAL_DAYS * MS_PER_DAY,
          planExpiresAt: null,
          willRenew: false,
          clientLimit: CLIENT_LIMITS.trial,
        });
      },
    },
  };
}
