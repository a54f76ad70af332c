import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { decodeLine } from '../../../functions/src/reading/photo/decoding/decodeLine.js';
import { findMalformedText } from '../../../functions/src/reading/photo/decoding/warnings.js';
import { HARD_TO_READ } from '../../../functions/src/reading/photo/reasons.js';
import { createFrames } from './frames.js';

const decodeParts = (...parts) => decodeLine([createFrames(...parts)]);

for (const [rawText, expected] of [
  ['Squat 3x5 1OOkg', 'Squat 3x5 100kg'],
  ['Leg curl 3xl2 4Okg', 'Leg curl 3x12 40kg'],
  ['Row 4x8 1351bs', 'Row 4x8 135lbs'],
  ['Bench 4x8 @ SS', 'Bench 4x8 @ 55'],
  ['Leg press 3x12 U5kg', 'Leg press 3x12 65kg'],
  ['Frontsquat3x1235kg', 'Front squat 3x12 35kg'],
]) {
  test(`repairs "${rawText}"`, () => {
    assert.equal(decodeParts(rawText).text, expected);
  });
}

for (const text of ['A1. Kroc row 3x8-12 @ RPE 8', 'Bench 10,8,6', 'Ask Siobhan about Block B']) {
  test(`leaves clearly printed "${text}" as it is`, () => {
    assert.deepEqual(decodeParts(text), { text, warning: null, isCrisp: true });
  });
}

test('never changes the numbers of a clearly printed prescription', () => {
  const count = (max) => fc.integer({ min: 1, max });
  const property = fc.property(count(10), count(30), count(300), (sets, reps, load) => {
    const text = `Deadlift ${sets}x${reps} ${load}kg`;
    assert.equal(decodeParts(text).text, text);
  });
  fc.assert(property, { seed: 4, numRuns: 100 });
});

test('settles an unclear letter by the exercise catalogue', () => {
  assert.equal(decodeParts('Hammer c', { a: 0.8, u: 0.2 }, 'rl 3x10').text, 'Hammer curl 3x10');
});

test('does not flag a line for a letter that the catalogue settles', () => {
  assert.equal(decodeParts('Hammer c', { a: 0.8, u: 0.2 }, 'rl 3x10').warning, null);
});

test('names the number that has an unclear digit', () => {
  const { warning } = decodeParts('Squat 4x6 ', { 8: 0.6, 3: 0.4 }, '5kg');
  assert.equal(warning, 'Check "85" against the photo');
});

test('flags a digit that may have been skipped', () => {
  const { warning } = decodeParts('Deadlift 5x3 ', { '': 0.8, 1: 0.2 }, '30kg');
  assert.equal(warning, 'Check "30" against the photo');
});

test('flags a number that two views read differently', () => {
  const views = [
    createFrames('Squat 4x6 90kg'),
    createFrames('Squat 4x6 ', { 4: 0.9, 9: 0.1 }, '0kg'),
  ];
  assert.equal(decodeLine(views).warning, 'Check "90" against the photo');
});

test('follows two views that agree against a third that misses a digit', () => {
  const clearView = createFrames('Squat 4x6 ', { 1: 0.9, '': 0.1 }, '30kg');
  const views = [createFrames('Squat 4x6 30kg'), clearView, clearView];
  assert.equal(decodeLine(views).text, 'Squat 4x6 130kg');
});

test('does not take a bracketed unit for a number', () => {
  const { text, warning } = decodeParts('Weight (', { l: 0.7, I: 0.3 }, 'b)');
  assert.deepEqual({ text, warning }, { text: 'Weight (lb)', warning: null });
});

test('reads an unclear "+" before "x10" as 4 sets', () => {
  assert.equal(decodeParts('Dead bug ', { '+': 0.8, t: 0.2 }, 'x10').text, 'Dead bug 4x10');
});

test('prefers a whole exercise name to likelier words that are not one', () => {
  assert.equal(decodeParts('Cal', { '': 0.9, f: 0.03 }, ' raises 4x15').text, 'Calf raises 4x15');
});

test('flags a line whose first word was skipped', () => {
  const blanks = Array.from({ length: 6 }, () => ({ '': 1 }));
  assert.equal(decodeParts(...blanks, 'cal row').warning, HARD_TO_READ);
});

test('does not take a faint "1" inside a name for a number', () => {
  assert.equal(decodeParts('Cab', { 1: 0.55, l: 0.45 }, 'e row 3x10').warning, null);
});

test('reads no text from blank frames', () => {
  assert.equal(decodeParts({ '': 0.99, 1: 0.01 }).text, '');
});

for (const [text, expected] of [
  ['Dips 3x', '3x'],
  ['Press 3x8 @', '@'],
  ['Pec deck 3x8250lb', '3x8250lb'],
  ['Pull ups 5x2-15', '5x2-15'],
  ['Row 3x10 35b', '35b'],
  ['Wall ball 30lb<', '30lb<'],
  ['Pull ups 3 x max', null],
  ['Squat 3x8-10 @ 62.5kg', null],
]) {
  test(`the malformed part of "${text}" is ${expected}`, () => {
    assert.equal(findMalformedText(text), expected);
  });
}
