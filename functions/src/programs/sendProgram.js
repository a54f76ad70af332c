import {
  hasUnresolvedFlags,
  isWorkoutDay,
  listDays,
  validateProgram,
} from '@chalkpost/domain/programs';
import { RefusalError } from '@chalkpost/domain/refusal';
import * as logger from 'firebase-functions/logger';
import { serializeRefusal } from '../callables/refusals.js';
import { getProfileRef, readDocument } from '../database.js';
import { renewLapsedPlan } from '../plans/purchases.js';
import { assertPlanAllows, readSeats } from '../plans/seats.js';
import { notifyUser } from '../push/notifyUser.js';
import { CLAIM_RETENTION_MS } from '../push/pushClaims.js';
import { freezeProgram, storeAssignment } from './assignments.js';

/** Bounds memory, since each transaction holds its own encoded copy of the program. */
const CONCURRENT_SEND_COUNT = 10;

async function readSendableProgram(trainerId, programId) {
  const storedProgram = await readDocument(
    getProfileRef(trainerId).collection('programs').doc(programId),
  );
  if (!storedProgram)
    throw new RefusalError('program-not-found', "This program isn't in your library");

  const program = validateProgram(storedProgram);
  if (hasUnresolvedFlags(program)) {
    throw new RefusalError(
      'unresolved-flags',
      'Some lines still need your review',
      'Resolve every amber line, then send again.',
    );
  }
  if (!listDays(program).some(isWorkoutDay)) {
    throw new RefusalError(
      'empty-program',
      'This program has no workouts',
      'Add an exercise, then send again.',
    );
  }
  return program;
}

function toRefusal(error) {
  if (error instanceof RefusalError) return error;
  logger.error('storeAssignment failed', error);
  return new RefusalError('send-failed', "Couldn't send to this client", 'Try again.');
}

/** Runs for a repeated send too, because the first may have been interrupted before its push. */
async function announceAssignment(link, assignmentId, { services, now }) {
  const schedule = link.schedules.find((item) => item.assignmentId === assignmentId);
  if (!schedule || now - schedule.sentAt >= CLAIM_RETENTION_MS) return;
  await notifyUser(services.push, {
    recipientId: link.clientId,
    event: schedule.isEdit ? 'programEdit' : 'program',
    link,
    documentId: assignmentId,
  });
}

async function sendToLink(linkId, assignment, context) {
  try {
    const { link, assignmentId } = await storeAssignment(linkId, context.account.id, assignment);
    await announceAssignment(link, assignmentId, context);
    return { linkId, assignmentId, refusal: null };
  } catch (error) {
    return { linkId, assignmentId: null, refusal: serializeRefusal(toRefusal(error)) };
  }
}

export async function sendProgram({ requestId, programId, linkIds, startDate }, context) {
  const { now } = context;
  const account = await renewLapsedPlan(context);
  const { seatCount } = await readSeats(account.id, now);
  assertPlanAllows(account, seatCount, now);

  const program = await readSendableProgram(account.id, programId);
  // Using `requestId` as the id makes a retry find the Assignment that it already created.
  const assignment = {
    ...freezeProgram(program),
    id: requestId,
    programId,
    startDate,
    sentAt: now,
  };
  const results = [];
  for (let index = 0; index < linkIds.length; index += CONCURRENT_SEND_COUNT) {
    const sends = linkIds
      .slice(index, index + CONCURRENT_SEND_COUNT)
      .map((linkId) => sendToLink(linkId, assignment, context));
    results.push(...(await Promise.all(sends)));
  }
  return { results };
}
