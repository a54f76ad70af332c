import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import fc from 'fast-check';
import { convertRows } from './helpers.js';

// prettier-ignore
const MISUNDERSTOOD_TABLES = [
  ['a number under an unknown header', ['Lift|Sets|Reps|Plates', 'Row|3|8|45'], /"45" under "Plates"/],
  ['a prescription under an unknown header', ['Lift|Light|Heavy|Rest', 'Row|3x12|5x5|60'], /"5x5" under "Heavy"/],
  ['a bare number in the notes', ['Lift|Sets|Reps|Notes', 'Row|3|8|45'], /"45" under "Notes"/],
  ['two columns that disagree', ['Lift|Sets|Reps|Load|Weight', 'Row|3|8|40|45'], /also says 45/],
  ['a name outside the exercise column', ['Lift|Paired with|Sets|Reps', 'Row||3|8', '|Face Pull|3|15'], /"Face Pull" is an exercise/],
  ['several prescriptions with no header', ['Row|3x8|4x6'], /several prescriptions/],
  ['numbers in an unusual order', ['Row|40|3|8'], /what each column holds/],
  ['numbers under a header in an unknown language', ['Liike|Toistot|Sarjat', 'Row|5|3'], /what each column holds/],
  ['a row below one that breaks the usual order', ['Curl|12|3', 'Row|5|3'], /what each column holds/],
];

describe('a table that is not understood', () => {
  for (const [description, rows, expectedDoubt] of MISUNDERSTOOD_TABLES) {
    test(`flags ${description}`, () => {
      assert.match(
        convertRows(...rows).findLast((line) => /^Row/.test(line.text)).doubt,
        expectedDoubt,
      );
    });
  }

  test('is read correctly or flagged, whichever headers are unknown and in any column order', () => {
    const columns = [
      ['Sets', '3'],
      ['Reps', '5'],
      ['kg', '6'],
      ['Rest', '90'],
    ];
    const property = fc.property(
      fc.shuffledSubarray(columns, { minLength: columns.length }),
      fc.subarray(columns),
      (orderedColumns, unknownColumns) => {
        const headers = orderedColumns.map((column) =>
          unknownColumns.includes(column) ? 'Xyz' : column[0],
        );
        const values = orderedColumns.map(([, value]) => value);
        const lines = convertRows(
          ['Exercise', ...headers].join('|'),
          ['Curl', ...values].join('|'),
        );
        const { text, doubt } = lines.find((line) => line.text.startsWith('Curl'));
        assert.ok(doubt || text === 'Curl 3x5 @ 6kg, rest 90s', text);
      },
    );
    fc.assert(property, { seed: 4, numRuns: 400 });
  });
});
