import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { trainClassifier } from '../../../functions/src/assistant/classify/trainClassifier.js';

function createFeatures(text) {
  return new Map(text.split(' ').map((word) => [word, 1]));
}

const EXAMPLES = [
  { label: 'fruit', features: createFeatures('ripe apple') },
  { label: 'fruit', features: createFeatures('small pear') },
  { label: 'tool', features: createFeatures('small hammer') },
  { label: 'tool', features: createFeatures('sharp saw') },
];

describe('trainClassifier', () => {
  const classify = trainClassifier(EXAMPLES);

  it('ranks the label of the distinctive feature first', () => {
    assert.equal(classify(createFeatures('small saw'))[0].label, 'tool');
  });

  it('gives equal probabilities when no feature is known', () => {
    const probabilities = classify(createFeatures('blue sky')).map(
      ({ probability }) => probability,
    );
    assert.deepEqual(probabilities, [0.5, 0.5]);
  });

  it('is less confident when unknown features surround a known one', () => {
    const [alone] = classify(createFeatures('apple'));
    const [diluted] = classify(createFeatures('apple shares fell today'));
    assert.ok(diluted.probability < alone.probability);
  });

  it('gives the same result after training again', () => {
    const features = createFeatures('small apple');
    assert.deepEqual(trainClassifier(EXAMPLES)(features), classify(features));
  });
});
