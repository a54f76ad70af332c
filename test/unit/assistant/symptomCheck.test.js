import assert from 'node:assert/strict';
import { describe, it, mock } from 'node:test';
import { createReplyDraft } from '../../../functions/src/assistant/index.js';

// The messages are made up and model-labelled.
const UNEXPLAINED_SYMPTOMS = [
  'i feel really strange',
  'not feeling myself',
  'came over all shaky',
  'can we move tomorrow, i dont feel right',
];

const ORDINARY_MESSAGES = [
  'squats feel weird',
  'should my head touch the bench',
  'my legs are so sore',
  'i feel weird about the new gym',
  'i dont feel weird at all',
];

async function getDraft(message, options) {
  return (await createReplyDraft({ messages: [message], ...options })).draft;
}

describe('the symptom check', () => {
  for (const message of UNEXPLAINED_SYMPTOMS) {
    it(`answers "${message}"`, async () => {
      assert.match(await getDraft(message), /What exactly are you feeling/);
    });
  }

  for (const message of ORDINARY_MESSAGES) {
    it(`does not answer "${message}"`, async () => {
      assert.doesNotMatch(await getDraft(message), /medical help/);
    });
  }

  it('asks a question and says when to get help in every wording', async () => {
    for (const variant of [0, 1, 2]) {
      const draft = await getDraft('i feel really strange', { variant });
      assert.match(draft, /\?.*severe.*sudden.*stop.*get medical help/);
    }
  });

  it('is never sent to the language model', async () => {
    const languageModel = { generateJson: mock.fn() };
    await getDraft('i feel really strange', { languageModel });
    assert.equal(languageModel.generateJson.mock.callCount(), 0);
  });
});
