import { readCoachedLink } from '../links/parties.js';
import { listUnansweredMessages, loadReplyContext } from './replyContext.js';

export async function draftReply({ threadId, variant }, { account, services, now }) {
  const link = await readCoachedLink(threadId, account.id);
  const [messages, context, { createReplyDraft }] = await Promise.all([
    listUnansweredMessages(link),
    loadReplyContext(link, now),
    import('../assistant/index.js'),
  ]);
  return createReplyDraft({ messages, context, variant, languageModel: services.languageModel });
}
