import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import fc from 'fast-check';
import { convertRows } from './helpers.js';

// prettier-ignore
const MISUNDERSTOOD_TABLES = [
  ['a number under an unknown header', ['Lift|Sets|Reps|Plates', 'Row|3|8|45'], /"45" under "Plates"/],
  ['a prescription under an unknown header', ['Lift|Light|Heavy|Rest', 'Row|3x12|5x5|60'], /"3x12" under "Light"/],
  ['a bare number in the notes', ['Lift|Sets|Reps|Notes', 'Row|3|8|45'], /"45" under "Notes"/],
  ['two columns that disagree', ['Lift|Sets|Reps|Load|Weight', 'Row|3|8|40|45'], /also says 45/],
  ['a name outside the exercise column', ['Lift|Then|Sets|Reps', 'Row||3|8', '|Face Pull|3|15'], /"Face Pull" is an exercise/],
  ['an exercise in an unknown column', ['Lift|Sets|Reps|Superset with', 'Row|3|8|Push-up'], /"Push-up" is an exercise/],
  ['an alternative with its own sets', ['Lift|Sets|Reps|Alternative|Sets|Reps', 'Row|3|8|Dip|3|8'], /also says 3/],
  ['a blank set count below a filled one', ['Lift|Sets|Reps', 'Dip|3|8', 'Row||12'], /copied from the row above/],
  ['a fraction under a load header', ['Lift|Sets|Reps|Load', 'Row|3|8|0.75'], /weight or a percentage/],
  ['a spare count where the sets are missing', ['Lift|Volume|Reps', 'Row|3|8'], /"Volume: 3" is the number of sets/],
  ['words before the set count', ['Lift|Sets|Reps', 'Row|Round 2|8'], /"Round 2" is the number of sets/],
  ['a load that looks like sets and reps', ['Lift|Sets|Reps|Load', 'Row|3|8|2x12'], /"2x12" is the weight/],
  ['set counts that may number the sets', ['Lift|Sets|Reps', 'Row|1|12', '|2|10', '|3|8'], /a single set/],
  ['several prescriptions with no header', ['Row|3x8|4x6'], /several prescriptions/],
  ['numbers of which none is a set count', ['Row|40|12|8'], /what each column holds/],
  ['a number with no header that may be a load or a rest', ['Row|3|8|60'], /"60" has no column name/],
  ['numbers under a header in an unknown language', ['Liike|Toistot|Sarjat', 'Row|5|3'], /what each column holds/],
  ['a second column of exercises', ['Lift|Sets|Reps|Afterwards', 'Row|3|8|Face Pull'], /"Face Pull" is an exercise/],
  ['a counted exercise in the notes', ['Lift|Sets|Reps|Notes', 'Row|3|8|then 10 box jumps'], /box jumps" is an exercise/],
  ['a total where the reps are missing', ['Lift|Sets|Total reps', 'Row|5|30'], /"Total reps: 30" is the number of reps/],
  ['rounds under an unknown header', ['Block|Lift|Reps', 'Core (3 rounds)|Row|8'], /under "Block"/],
  ['a guess at the sets under an unknown header', ['Lift|Reps|Pain', 'Row|8|2'], /"Pain" means the sets/],
  ['a sum of reps', ['Lift|Sets|Reps', 'Row|3|10 + 10'], /is the number of reps/],
  ['a load counted in plates', ['Lift|Sets|Reps|Load', 'Row|3|8|2 plates'], /"2 plates" is the weight/],
  ['assistance, which is no load', ['Lift|Sets|Reps|Assistance (kg)', 'Row|3|8|20'], /"20" under "Assistance/],
  ['a time that is too short for a rest', ['Lift|Sets|Reps|Pause', 'Row|3|8|2s'], /"2s" is the rest time/],
  ['two loads with no set count', ['Lift|Reps|Load', 'Row|21|43/30kg'], /number of sets/],
  ['more sets than reps under a reversed header', ['Lift|Reps/Sets', 'Row|3x10'], /which number is the sets/],
  ['a blank set count beside a hold', ['Lift|Sets|Reps', 'Dip|3|8', 'Row||30s'], /copied from the row above/],
];

describe('a table that is not understood', () => {
  for (const [description, rows, expectedWarning] of MISUNDERSTOOD_TABLES) {
    test(`flags ${description}`, () => {
      assert.match(
        convertRows(...rows).findLast((line) => /^Row/.test(line.text)).warning,
        expectedWarning,
      );
    });
  }

  test('flags a row whose exercise reaches no line', () => {
    const lines = convertRows('Exercise|Exercise', 'Face Pull|8', 'Sets|Exercise');
    assert.match(
      lines.find((line) => line.text.includes('Face Pull')).warning,
      /wasn't understood/,
    );
  });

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
        const { text, warning } = lines.find((line) => line.text.startsWith('Curl'));
        assert.ok(warning || text === 'Curl 3x5 @ 6kg, rest 90s', text);
      },
    );
    fc.assert(property, { seed: 4, numRuns: 400 });
  });
});
