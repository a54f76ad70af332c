import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { improveTranscription } from '../../../functions/src/languageModel/transcribePhoto.js';
import { FAILURES, startMockModel } from './mockModelServer.js';

const READING = {
  text: 'Monday\nSqual 3x8 1OOkg',
  uncertainLines: [{ number: 2, reason: 'Hard to read', strip: 'data:image/jpeg;base64,AAAA' }],
};
const CORRECTION = { number: 2, text: 'Squat 3x5 100kg' };

async function transcribePhoto(testContext, options) {
  const { languageModel } = await startMockModel(testContext, { acceptsImages: true, ...options });
  return improveTranscription(READING, { imageBytes: Buffer.from('photo'), languageModel });
}

describe('improveTranscription', () => {
  it('corrects an uncertain line and keeps it uncertain', async (testContext) => {
    assert.deepEqual(await transcribePhoto(testContext, { answer: { lines: [CORRECTION] } }), {
      text: 'Monday\nSquat 3x5 100kg',
      uncertainLines: READING.uncertainLines,
    });
  });

  it('does not use a model that takes no images', async (testContext) => {
    const options = { answer: { lines: [CORRECTION] }, acceptsImages: false };
    assert.equal(await transcribePhoto(testContext, options), READING);
  });

  for (const [fault, line] of Object.entries({
    'changes a confident line': { number: 1, text: 'Sunday' },
    'adds a line': { number: 2, text: 'Squat 3x8\nRow' },
    'erases a line': { number: 2, text: '' },
    'is unrelated': { number: 2, text: 'I cannot see an image.' },
  })) {
    it(`ignores an answer that ${fault}`, async (testContext) => {
      assert.deepEqual(await transcribePhoto(testContext, { answer: { lines: [line] } }), READING);
    });
  }

  for (const [failure, options] of Object.entries(FAILURES)) {
    it(`keeps the built-in reading when the server ${failure}`, async (testContext) => {
      assert.equal(await transcribePhoto(testContext, options), READING);
    });
  }
});
