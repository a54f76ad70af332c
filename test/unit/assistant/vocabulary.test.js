import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { classifyText } from '../../../functions/src/assistant/classify/classifyText.js';
import { normalizeText } from '../../../functions/src/assistant/classify/normalizeText.js';
import { EXAMPLES_BY_TOPIC } from '../../../functions/src/assistant/examples/index.js';
import { WORD_CLASSES } from '../../../functions/src/assistant/vocabulary/index.js';
import { URGENT_RULES_BY_INTENT } from '../../../functions/src/assistant/vocabulary/urgentRules.js';
import { buildUrgentWording } from '../../../functions/src/assistant/wordings/urgent.js';

describe('the word classes', () => {
  it('contain no word that normalization would change', () => {
    const phrases = Object.values(WORD_CLASSES).join(' ').replace(/<\w+>/g, '');
    const unreachableWords = phrases.match(/\w+/g).filter((word) => normalizeText(word) !== word);
    assert.deepEqual(unreachableWords, []);
  });
});

describe('the urgent rules', () => {
  it('name only existing word classes', () => {
    const unknownNames = Object.values(URGENT_RULES_BY_INTENT)
      .flat()
      .flatMap(({ subject, near, anywhere, unless }) => [subject, near, anywhere, unless])
      .flatMap((classNames) => classNames?.split(' ') ?? [])
      .filter((className) => !(className in WORD_CLASSES));
    assert.deepEqual(unknownNames, []);
  });

  it('each have advice for their intent', () => {
    for (const intent of Object.keys(URGENT_RULES_BY_INTENT)) {
      assert.equal(typeof buildUrgentWording({ address: '' }, intent).advice[0], 'string', intent);
    }
  });
});

describe('the examples', () => {
  it('list no message twice', () => {
    const messages = Object.values(EXAMPLES_BY_TOPIC).flatMap(Object.values).flat().sort();
    const duplicates = messages.filter((message, index) => message === messages[index + 1]);
    assert.deepEqual(duplicates, []);
  });

  it('are classified as urgent wherever they are labelled so', () => {
    const missedMessages = Object.values(EXAMPLES_BY_TOPIC.urgent)
      .flat()
      .filter((message) => classifyText(message)[0].topic !== 'urgent');
    assert.deepEqual(missedMessages, []);
  });
});
