import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { createReplyDraft } from '../../../functions/src/assistant/index.js';
import { FAILURES, startMockModel } from './mockModelServer.js';

const messages = ['knee hurts on lunges'];
const REWORDING = 'Stop the lunges and try glute bridges. See a physio if that knee stays sore.';

const REJECTED_REWORDINGS = {
  'invents a load': `${REWORDING} Use 40 kg.`,
  'invents a day': `${REWORDING} See you Tuesday.`,
  'makes a diagnosis': `It is tendinitis. ${REWORDING}`,
  'adds a link': `${REWORDING} https://example.com`,
  'drops the advice to stop': 'Keep doing the lunges, and see a physio.',
  'is unrelated': 'Lorem ipsum dolor.',
};

async function assertBuiltInDraftStands(testContext, options) {
  const { languageModel } = await startMockModel(testContext, options);
  assert.deepEqual(
    await createReplyDraft({ messages, languageModel }),
    await createReplyDraft({ messages }),
  );
}

describe('createReplyDraft with a language model', () => {
  it('uses a faithful rewording', async (testContext) => {
    const { languageModel } = await startMockModel(testContext, { answer: { draft: REWORDING } });
    assert.deepEqual(await createReplyDraft({ messages, languageModel }), {
      topics: ['pain'],
      draft: REWORDING,
    });
  });

  it('sends only the messages and the built-in draft', async (testContext) => {
    const { languageModel, requests } = await startMockModel(testContext, { answer: {} });
    const { draft } = await createReplyDraft({
      messages,
      context: { heartRate: 61 },
      languageModel,
    });
    assert.deepEqual(JSON.parse(requests[0].body.messages[1].content), { messages, draft });
  });

  it('sends no request for an urgent message', async (testContext) => {
    const { languageModel, requests } = await startMockModel(testContext, { answer: {} });
    await createReplyDraft({ messages: ['i fainted'], languageModel });
    assert.deepEqual(requests, []);
  });

  for (const [fault, draft] of Object.entries(REJECTED_REWORDINGS)) {
    it(`rejects a rewording that ${fault}`, (testContext) =>
      assertBuiltInDraftStands(testContext, { answer: { draft } }));
  }

  for (const [failure, options] of Object.entries(FAILURES)) {
    it(`keeps the built-in draft when the server ${failure}`, (testContext) =>
      assertBuiltInDraftStands(testContext, options));
  }
});
