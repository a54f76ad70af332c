import { getFirestore } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { addFormatVersion, getAccountRef, listDocuments } from '../database.js';
import { buildDeletionJobsQuery } from '../queries.js';
import { DELETION_STEPS } from './deletionSteps.js';

function getJobRef(userId) {
  return getFirestore().doc(`deletionJobs/${userId}`);
}

/** Without its account document, a token passes no rule or callable, so nothing is recreated. */
async function createDeletionJob(userId, now) {
  await getFirestore()
    .batch()
    .delete(getAccountRef(userId))
    .set(getJobRef(userId), addFormatVersion({ requestedAt: now }))
    .commit();
}

/** A job that fails stays stored for resumeDeletions. */
async function runDeletionJob(userId) {
  try {
    for (const runStep of Object.values(DELETION_STEPS)) await runStep(userId);
    await getJobRef(userId).delete();
  } catch (error) {
    logger.error(`Deletion job failed for userId ${userId}`, error);
  }
}

export async function deleteAccount(_input, { account, now }) {
  await createDeletionJob(account.id, now);
  await runDeletionJob(account.id);
  return {};
}

export async function resumeDeletions() {
  for (const job of await listDocuments(buildDeletionJobsQuery())) await runDeletionJob(job.id);
}
