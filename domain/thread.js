import { toDateString } from './dates.js';

/**
 * Returns the rows of a chat, newest first. `messages` are the server's, newest first, and
 * `queuedMessages` the device's, oldest first. `readCursor` is the other party's.
 */
export function listThreadRows({ messages, queuedMessages, userId, readCursor }) {
  const deliveredIds = new Set(messages.map(({ id }) => id));
  const queuedRows = queuedMessages
    .filter(({ id }) => !deliveredIds.has(id))
    .map((message) => ({ ...message, isOwn: true }))
    .reverse();
  const deliveredRows = messages.map((message) => ({
    ...message,
    isOwn: message.senderId === userId,
    delivery: message.sentAt <= readCursor ? 'read' : 'sent',
  }));

  return [...queuedRows, ...deliveredRows]
    .map((row) => ({ ...row, date: toDateString(row.sentAt) }))
    .map((row, index, rows) => ({ ...row, isFirstOfDay: row.date !== rows[index + 1]?.date }));
}

/** Adds `addition` to the composer's `text`, replacing `previousAddition` if that is unedited. */
export function insertIntoComposer(text, addition, previousAddition = null) {
  if (previousAddition && text.includes(previousAddition)) {
    return text.replace(previousAddition, () => addition);
  }
  return text.trim() ? `${text.trimEnd()}\n\n${addition}` : addition;
}

export function getOtherPartyName(link, role) {
  return role === 'trainer' ? link.clientName : link.trainerName;
}
