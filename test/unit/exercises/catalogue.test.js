import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import {
  findExercise,
  findExerciseMentions,
  hasExerciseWord,
  searchExercises,
} from '@chalkpost/domain/exercises';
import { getCatalogue } from '../../../domain/exercises/catalogue.js';

const entries = getCatalogue().records.map(({ entry }) => entry);

describe('hasExerciseWord', () => {
  test('accepts a name with one word of the catalogue', () => {
    assert.equal(hasExerciseWord('Zorblax cable'), true);
  });

  test('ignores connecting words', () => {
    assert.equal(hasExerciseWord('Reply to the author'), false);
  });
});

describe('the catalogue', () => {
  test('ids are unique', () => {
    assert.equal(new Set(entries.map(({ id }) => id)).size, entries.length);
  });

  test('every entry is found by its own name', () => {
    assert.deepEqual(
      entries.filter((entry) => findExercise(entry.name) !== entry),
      [],
    );
  });

  test('every entry has a kind that a slot can have', () => {
    const kinds = new Set(entries.map(({ kind }) => kind));
    assert.deepEqual(kinds, new Set(['weighted', 'bodyweight', 'timed']));
  });
});

describe('findExercise', () => {
  for (const name of ['RDL', 'romanian deadlifts', 'Romanain deadlift']) {
    test(`finds "${name}"`, () => assert.equal(findExercise(name).name, 'Romanian deadlift'));
  }

  test('returns null for an unknown name', () => {
    assert.equal(findExercise('Zorblax pull'), null);
  });
});

describe('searchExercises', () => {
  test('completes the start of a name', () => {
    assert.equal(searchExercises('goblet sq', 5)[0].name, 'Goblet squat');
  });

  test('returns at most limit entries', () => {
    assert.equal(searchExercises('press', 3).length, 3);
  });
});

describe('findExerciseMentions', () => {
  const listMatches = (text) => findExerciseMentions(text).map(({ matchedText }) => matchedText);

  test('returns the longest name at each position', () => {
    assert.deepEqual(listMatches('Can I swap front squats for the leg press?'), [
      'front squats',
      'leg press',
    ]);
  });

  test('finds nothing in a sentence without an exercise', () => {
    assert.deepEqual(listMatches('See you on Tuesday'), []);
  });
});
