import assert from 'node:assert/strict';
import { test } from 'node:test';
import { convertFromKg, convertToKg, parseDecimal } from '@chalkpost/domain/units';
import fc from 'fast-check';

const DECIMAL_CASES = [
  ['62.5', 62.5],
  [' 62,5 ', 62.5],
  ['', null],
  ['1,000', NaN],
  ['1e2', NaN],
  ['-5', NaN],
  ['.', NaN],
];

for (const [text, expected] of DECIMAL_CASES) {
  test(`parseDecimal reads "${text}" as ${expected}`, () => {
    assert.equal(parseDecimal(text), expected);
  });
}

test('pounds survive the round trip through kilograms', () => {
  fc.assert(
    fc.property(fc.nat(110_200), (hundredths) => {
      const pounds = hundredths / 100;
      assert.equal(convertFromKg(convertToKg(pounds, 'lb'), 'lb'), pounds);
    }),
    { seed: 233 },
  );
});
