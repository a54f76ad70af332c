import { rewordDraft } from '../languageModel/rewordDraft.js';
import { composeDraft } from './composeDraft.js';

/**
 * Drafts the trainer's reply to `messages`, the client's unanswered texts, oldest first.
 * Each non-negative integer `variant` selects a wording. docs/assistant.md describes `context`.
 * @returns {Promise<{ topics: string[], draft: string }>} with the leading topic first.
 */
export async function createReplyDraft({ messages, context, variant = 0, languageModel = null }) {
  const { topics, draft } = composeDraft({ messages, context, variant });
  // An urgent draft never waits for a model, and no model may soften it.
  if (!languageModel || topics[0] === 'urgent') return { topics, draft };
  return { topics, draft: await rewordDraft(draft, { messages, variant, languageModel }) };
}
