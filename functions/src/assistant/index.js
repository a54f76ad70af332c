import { rewordDraft } from '../languageModel/rewordDraft.js';
import { composeDraft } from './composeDraft.js';

/**
 * Drafts the trainer's reply to `messages`, the client's unanswered texts, oldest first.
 * Each non-negative integer `variant` selects a wording. docs/assistant.md describes `context`.
 * @returns {Promise<{ topics: string[], draft: string }>} with the leading topic first.
 */
export async function createReplyDraft({ messages, context, variant = 0, languageModel = null }) {
  const { topics, draft, isRewordable } = composeDraft({ messages, context, variant });
  // Advice to get medical help never waits for a model, and no model may soften it.
  if (!languageModel || !isRewordable) return { topics, draft };
  return { topics, draft: await rewordDraft(draft, { messages, variant, languageModel }) };
}
