import { getEffectivePlan } from '@chalkpost/domain/plans';
import { RefusalError } from '@chalkpost/domain/refusal';
import { getFirestore } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import * as z from 'zod';
import { addFormatVersion, getAccountRef, listDocuments, readDocument } from '../database.js';
import { hashToId } from '../hashes.js';
import { buildReceiptsQuery } from '../queries.js';
import { buildPlanFields, PAID_PLAN_IDS, shouldApplyPurchase } from './planChanges.js';

const subscriptionSchema = z.object({
  subscriptionId: z.string().min(1),
  planId: z.enum(PAID_PLAN_IDS),
  expiresAt: z.number(),
  willRenew: z.boolean(),
});

/** Returns the purchase that the store knows for `receipt`, or null. */
async function fetchPurchase(billing, receipt) {
  try {
    const subscription = subscriptionSchema.nullable().parse(await billing.verifyReceipt(receipt));
    return (
      subscription && { ...subscription, receipt, receiptId: hashToId(subscription.subscriptionId) }
    );
  } catch (error) {
    logger.error('billing.verifyReceipt failed', error);
    throw new RefusalError(
      'store-unavailable',
      "Couldn't check your subscription",
      'Your plan is unchanged. Try again in a moment.',
    );
  }
}

/** Binds the purchase to the user, and returns the account as it then stands. */
function recordPurchase(userId, purchase, now) {
  const accountRef = getAccountRef(userId);
  const receiptRef = getFirestore().doc(`receipts/${purchase.receiptId}`);
  return getFirestore().runTransaction(async (transaction) => {
    const account = await readDocument(accountRef, transaction);
    const storedReceipt = await readDocument(receiptRef, transaction);
    if (storedReceipt && storedReceipt.userId !== userId) {
      throw new RefusalError(
        'receipt-in-use',
        'This subscription belongs to another account',
        'Sign in with the e-mail address that bought it.',
      );
    }

    transaction.set(receiptRef, addFormatVersion({ userId, receipt: purchase.receipt }));
    if (!shouldApplyPurchase(account, purchase, now)) return account;
    transaction.update(accountRef, buildPlanFields(purchase));
    return { ...account, ...buildPlanFields(purchase) };
  });
}

export async function verifyPurchase({ receipt }, { account, services, now }) {
  if (!services.billing) {
    throw new RefusalError(
      'billing-unavailable',
      "Plans can't be bought in this version of the app",
      'Ask the people who run it to set your plan.',
    );
  }
  const purchase = await fetchPurchase(services.billing, receipt);
  if (!purchase) {
    throw new RefusalError(
      'invalid-receipt',
      "The store didn't confirm this purchase",
      'Your plan is unchanged.',
    );
  }
  return { plan: getEffectivePlan(await recordPurchase(account.id, purchase, now), now) };
}

/** Returns the account, after asking the store whether an expired plan has been renewed. */
export async function renewLapsedPlan({ account, services, now }) {
  if (!services.billing || getEffectivePlan(account, now) !== 'expired') return account;
  let currentAccount = account;
  for (const { receipt } of await listDocuments(buildReceiptsQuery(account.id))) {
    const purchase = await fetchPurchase(services.billing, receipt);
    if (purchase) currentAccount = await recordPurchase(account.id, purchase, now);
  }
  return currentAccount;
}
