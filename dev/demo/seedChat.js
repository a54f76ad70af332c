import { MS_PER_HOUR } from '@chalkpost/domain/dates';
import { seedDocuments } from '../seed/documents.js';
import { seedMessages } from '../seed/messages.js';

/** Each message is `[hours ago, sender, text]`. */
const THREADS = {
  onTrack: [
    [75, 'trainer', 'Deadlifts looked strong this week. How did the last set feel?'],
    [74, 'client', 'Heavy but clean! Grip went before my legs did'],
    [73, 'trainer', 'Try chalk and a mixed grip on the top set only.'],
    [27, 'client', 'Will do, thanks!'],
    [26, 'trainer', 'Squats go up next session. Take the full rest between sets.'],
    [1, 'client', 'knee hurts on lunges, is there something else I can do today?'],
  ],
  trainedToday: [
    [50, 'client', 'Bench moved so fast today'],
    [49, 'trainer', "Saw the log. That's eight weeks without a missed session, brilliant."],
  ],
  behind: [
    [170, 'trainer', 'How is the week going? Even one session counts.'],
    [5, 'client', "Sorry, work has been mad and I've missed the last few sessions"],
  ],
  noProgram: [[20, 'client', 'Back from holiday and ready to start. I can do Mon, Wed and Fri.']],
};

export async function seedChat(client, now) {
  const userIds = { trainer: client.trainerId, client: client.id };
  const messages = THREADS[client.status].map(([hoursAgo, sender, body]) => ({
    senderId: userIds[sender],
    body,
    sentAt: now - hoursAgo * MS_PER_HOUR,
  }));
  await seedMessages(client.linkId, messages);

  // Each party has read the thread up to their own last message.
  const cursorEntries = Object.values(userIds).map((userId) => {
    const readAt = messages.findLast(({ senderId }) => senderId === userId)?.sentAt ?? 0;
    return [`links/${client.linkId}/reads/${userId}`, { readAt, messageCursor: readAt }];
  });
  await seedDocuments(cursorEntries);
}
