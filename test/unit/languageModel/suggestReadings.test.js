import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { formatPrescription } from '@chalkpost/domain/format';
import { addSuggestedReadings } from '../../../functions/src/languageModel/suggestReadings.js';
import { FAILURES, startMockModel } from './mockModelServer.js';

const text = 'Sqat 3x5\na few fives on bench, three lots, one plate a side';
const PARSE_RESULT = {
  weeks: [{ days: [{ slots: [{ name: 'Sqat', line: 1 }] }] }],
  lines: [
    { number: 1, role: 'flagged', reason: 'Unknown exercise' },
    { number: 2, role: 'flagged', reason: 'No sets or reps' },
  ],
};
const READING = { number: 2, name: 'Bench', kind: 'weighted', sets: 3, repsMin: 5, load: 135 };

async function requestSuggestions(testContext, options) {
  const { languageModel } = await startMockModel(testContext, options);
  return addSuggestedReadings(PARSE_RESULT, { text, unit: 'lb', languageModel });
}

function suggestReading(testContext, overrides) {
  return requestSuggestions(testContext, { answer: { readings: [{ ...READING, ...overrides }] } });
}

describe('addSuggestedReadings', () => {
  it('returns the input with no model', async () => {
    assert.equal(
      await addSuggestedReadings(PARSE_RESULT, { text, languageModel: null }),
      PARSE_RESULT,
    );
  });

  it('suggests a slot in the unit of the import', async (testContext) => {
    const { suggestion } = (await suggestReading(testContext)).lines[1];
    assert.deepEqual(formatPrescription(suggestion, suggestion.loadUnit), [
      '3 sets × 5 reps · 135 lb',
    ]);
  });

  it('leaves the line and its suggestion flagged', async (testContext) => {
    const { role, suggestion } = (await suggestReading(testContext)).lines[1];
    assert.deepEqual([role, suggestion.reviewState], ['flagged', 'flagged']);
  });

  it('ignores a reading with a value out of range', async (testContext) => {
    assert.deepEqual(await suggestReading(testContext, { sets: 21 }), PARSE_RESULT);
  });

  it('ignores a reading of a line that the parser has a guess for', async (testContext) => {
    assert.deepEqual(await suggestReading(testContext, { number: 1 }), PARSE_RESULT);
  });

  for (const [failure, options] of Object.entries(FAILURES)) {
    it(`returns the input when the server ${failure}`, async (testContext) => {
      assert.equal(await requestSuggestions(testContext, options), PARSE_RESULT);
    });
  }
});
