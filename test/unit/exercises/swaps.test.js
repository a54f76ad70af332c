import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { suggestSwaps } from '@chalkpost/domain/exercises';
import { getCatalogue } from '../../../domain/exercises/catalogue.js';

const REASONS = 'similar easier knee hip back ankle shoulder elbow wrist neck'.split(' ');
const ENTRIES = getCatalogue().records.map(({ entry }) => entry);

const listNames = (name, options) => suggestSwaps(name, options).map((entry) => entry.name);

describe('suggestSwaps', () => {
  test('returns only other catalogue entries, for every exercise and reason', () => {
    for (const original of ENTRIES) {
      const swaps = REASONS.flatMap((reason) => suggestSwaps(original.name, { reason }));
      assert.ok(
        swaps.every((swap) => ENTRIES.includes(swap) && swap !== original),
        original.name,
      );
    }
  });

  test('offers the same movement pattern first', () => {
    assert.equal(suggestSwaps('Back squat')[0].pattern, 'squat');
  });

  test('keeps to the variant within a pattern', () => {
    assert.equal(listNames('Incline bench press')[0], 'Incline dumbbell press');
  });

  test('never offers a sore knee an exercise that loads it', () => {
    const swaps = ENTRIES.flatMap(({ name }) => suggestSwaps(name, { reason: 'knee' }));
    assert.ok(swaps.length > 0);
    assert.ok(swaps.every(({ joints }) => !joints.includes('knee')));
  });

  test('offers only the steps below the exercise as easier', () => {
    assert.deepEqual(listNames('Knee push-up', { reason: 'easier' }), ['Wall push-up']);
  });

  test('offers nothing for a rehabilitation drill', () => {
    assert.deepEqual(listNames('Terminal knee extension'), []);
  });

  test('returns at most limit entries', () => {
    assert.equal(suggestSwaps('Deadlift', { limit: 2 }).length, 2);
  });
});
