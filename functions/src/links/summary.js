// Each `compute…` function reads its sources anew and returns the link fields to update.
import { isValidTimeZone } from '@chalkpost/domain/dates';
import { SUMMARY_COMPLETION_COUNT } from '@chalkpost/domain/workout/calendar';
import { Timestamp } from 'firebase-admin/firestore';
import {
  countDocuments,
  getLinkRef,
  getProfileRef,
  listDocuments,
  readDocument,
} from '../database.js';
import {
  buildCompletionsQuery,
  buildNewestCheckInQuery,
  buildNewestMessagesQuery,
  buildSentMessagesSinceQuery,
} from '../queries.js';

const PREVIEW_LENGTH = 120;

export function createEmptySummary(timeZone) {
  return {
    timeZone,
    completions: [],
    unreadCounts: { trainer: 0, client: 0 },
    lastMessage: null,
    lastCheckIn: null,
  };
}

async function readCursors(link, readerId) {
  const cursors = await readDocument(getLinkRef(link.id).collection('reads').doc(readerId));
  return { messageCursor: cursors?.messageCursor ?? 0, checkInCursor: cursors?.checkInCursor ?? 0 };
}

async function countUnreadMessages(link, readerId, senderId) {
  const { messageCursor } = await readCursors(link, readerId);
  // The cursor has millisecond precision and `sentAt` can be finer.
  const firstUnreadTime = Timestamp.fromMillis(Math.floor(messageCursor) + 1);
  return countDocuments(buildSentMessagesSinceQuery(link.id, senderId, firstUnreadTime));
}

function summarizeMessage({ senderId, body, sentAt }) {
  // Slicing by code point keeps surrogate pairs whole.
  const preview = [...body.replace(/\s+/g, ' ').trim()].slice(0, PREVIEW_LENGTH).join('');
  return { senderId, preview, sentAt: sentAt.toMillis() };
}

export async function computeChatFields(link) {
  const [trainer, client, [message]] = await Promise.all([
    countUnreadMessages(link, link.trainerId, link.clientId),
    countUnreadMessages(link, link.clientId, link.trainerId),
    listDocuments(buildNewestMessagesQuery(link.id, 1)),
  ]);
  return {
    'summary.unreadCounts': { trainer, client },
    'summary.lastMessage': message ? summarizeMessage(message) : null,
  };
}

export async function computeCompletionFields(link) {
  const sessions = await listDocuments(
    buildCompletionsQuery(link.clientId, link.id, SUMMARY_COMPLETION_COUNT),
  );
  return { 'summary.completions': sessions.map(({ id, ...completion }) => completion) };
}

export async function computeCheckInFields(link) {
  const [[checkIn], { checkInCursor }] = await Promise.all([
    listDocuments(buildNewestCheckInQuery(link.clientId, link.id)),
    readCursors(link, link.trainerId),
  ]);
  if (!checkIn) return { 'summary.lastCheckIn': null };
  const { weekStart, submittedAt } = checkIn;
  return {
    'summary.lastCheckIn': { weekStart, submittedAt, isWaiting: submittedAt > checkInCursor },
  };
}

export async function computeProfileFields(link) {
  const [trainer, client] = await Promise.all([
    readDocument(getProfileRef(link.trainerId)),
    readDocument(getProfileRef(link.clientId)),
  ]);
  return {
    trainerName: trainer.displayName,
    clientName: client.displayName,
    // Rules cannot validate a zone name, and an unknown one would break the trainer's roster.
    'summary.timeZone': isValidTimeZone(client.timeZone) ? client.timeZone : link.summary.timeZone,
  };
}
