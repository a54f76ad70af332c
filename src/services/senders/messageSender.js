import { RefusalError } from '@chalkpost/domain/refusal';

export const messageSender = {
  async send([{ id, linkId, body }], { database, userId }) {
    const message = { threadId: linkId, senderId: userId, body, sentAt: database.getServerTime() };
    try {
      // Messages are create-only, so writing a delivered one again would look like a refusal.
      await database.update(`links/${linkId}/messages/${id}`, (stored) =>
        stored ? null : message,
      );
    } catch (error) {
      throw error.reason === 'denied' ? new RefusalError('denied', 'This chat has ended') : error;
    }
  },
};
