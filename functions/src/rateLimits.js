// A quota is `{ name, subject, limit, windowMs }`: `subject` gets `limit` uses per fixed window.
import { FieldValue, getFirestore, Timestamp } from 'firebase-admin/firestore';
import { addFormatVersion } from './database.js';

function getWindowEnd({ windowMs }, time) {
  return (Math.floor(time / windowMs) + 1) * windowMs;
}

function getCounterRef(quota, time) {
  return getFirestore().doc(
    `rateLimits/${quota.name}_${quota.subject}_${getWindowEnd(quota, time)}`,
  );
}

function incrementCounter(quota, time, amount) {
  const counter = addFormatVersion({
    subject: quota.subject,
    count: FieldValue.increment(amount),
    deleteAt: Timestamp.fromMillis(getWindowEnd(quota, time)),
  });
  return getCounterRef(quota, time).set(counter, { merge: true });
}

/**
 * Counts one use in the window that holds `time`, and returns whether it is within the limit.
 * Incrementing before reading needs no lock: the n-th of concurrent callers reads at least n.
 */
export async function consumeQuota(quota, time) {
  await incrementCounter(quota, time, 1);
  const counter = await getCounterRef(quota, time).get();
  return counter.get('count') <= quota.limit;
}

export async function refundQuota(quota, time) {
  await incrementCounter(quota, time, -1);
}
