import { listDocuments } from '../database.js';
import { readCoachedLink } from '../links/parties.js';
import { queryNewestMessages } from '../queries.js';
import { loadReplyContext } from './replyContext.js';

const MAX_UNANSWERED_MESSAGES = 50;

/** Lists the bodies of the client's messages since the trainer's last one, oldest first. */
export async function listUnansweredMessages(link) {
  const newestFirst = await listDocuments(queryNewestMessages(link.id, MAX_UNANSWERED_MESSAGES));
  const messages = newestFirst.toReversed();
  const lastReplyIndex = messages.findLastIndex(({ senderId }) => senderId === link.trainerId);
  return messages.slice(lastReplyIndex + 1).map(({ body }) => body);
}

export async function draftReply({ threadId, variant }, { account, services, now }) {
  const link = await readCoachedLink(threadId, account.id);
  const [messages, context, { createReplyDraft }] = await Promise.all([
    listUnansweredMessages(link),
    loadReplyContext(link, now),
    import('../assistant/index.js'),
  ]);
  return createReplyDraft({ messages, context, variant, languageModel: services.languageModel });
}
