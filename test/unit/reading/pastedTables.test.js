import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { readLines } from '../../../functions/src/parser/lines/index.js';

// prettier-ignore
const CLEAR_TABLES = [
  ['two exercises that share a row', ['Lower|Upper|Sets x Reps', 'Lunge|Dip|3x8/12'], ['Lunge 3x8', 'Dip 3x12']],
  ['a column of counts for each exercise', ['Day|Push ups|Sit ups', '1|20|-', '2|25|30'], ['Day 1', 'Push ups 20 reps', 'Day 2', 'Push ups 25 reps', 'Sit ups 30 reps']],
  ['a row of names above a row of values', ['Squat|Dip', '5x5|3x8'], ['Squat 5x5', 'Dip 3x8']],
  ['numbered weeks beside whole exercises', ['Week|Main|Extra', '1|Squat 4x4|Dip 3x5'], ['Week Main Extra', 'Week 1', 'Squat 4x4', 'Dip 3x5']],
  ['round numbers, which are no set counts', ['Round|Lift|Reps', '1|Dip|9', '1|Row|9', '2|Dip|7'], ['Dip 1x9', 'Row 1x9', 'Dip 1x7']],
  ['a planned load before a logged one', ['Lift|Sets|Reps|Actual|Load', 'Row|3|8|45kg|40kg'], ['Row 3x8 @ 40kg', 'Note: Actual: 45kg']],
  ['a condition in the notes, which adds no set', ['Lift|Sets|Reps|Notes', 'Row|3|8|Slow. If sore, use 15kg for 10 reps.'], ['Row 3x8 (Slow.)', 'Note: If sore, use 15kg for 10 reps.']],
  ['line breaks in cells', ['Lift|Sets', 'Row<br>Dip|3x5<br>3x8'], ['Row 3x5', 'Dip 3x8']],
  ['rows with no cell for a merged day', ['Day\tLift\tSets\tReps', 'Mon\tRow\t4\t6', 'Dip\t3\t8'], ['Mon', 'Row 4x6', 'Dip 3x8']],
  ['a header with no cell for its corner', ['Sets\tReps', 'Row\t4\t6'], ['Row 4x6']],
  ['rules of box characters', ['│ Lift │ Reps │ Sets │', '├──────┼──────┼──────┤', '│ Dip │ 4 │ 3 │'], ['Dip 3x4']],
  ['an empty cell in aligned text', ['Lift  Sets  Reps  Load  Rest', 'Dip   3     8           60'], ['Dip 3x8, rest 60s']],
  ['a remark with a number in spaced text', ['Exercise Sets Reps Notes', 'Squat 4 8 60kg'], ['Squat 4x8 (60kg)']],
  ['a cell on each line, less an empty note', ['Exercise', 'Sets', 'Reps', 'Notes', 'Dip', '3', '8', 'Row', '4', '6', 'Pause'], ['Dip 3x8', 'Row 4x6 (Pause)']],
];

// prettier-ignore
const UNALIGNED_TABLES = [
  ['spaced text', ['Exercise Sets Reps Load Rest', 'Dip 3 8 60']],
  ['a cell on each line', ['Exercise', 'Sets', 'Reps', 'Load', 'Rest', 'Dip', '3', '8', '60']],
];

const readBodyLines = (sourceLines) =>
  readLines(sourceLines).filter((line) => !line.isColumnHeader && line.text !== sourceLines[0]);

describe('a pasted table', () => {
  for (const [description, sourceLines, expectedTexts] of CLEAR_TABLES) {
    test(`reads ${description}`, () => {
      const texts = readBodyLines(sourceLines).map((line) => line.text);
      assert.deepEqual(texts, expectedTexts);
    });
  }

  for (const [description, sourceLines] of UNALIGNED_TABLES) {
    test(`flags a row of ${description} that is short of a value`, () => {
      assert.match(readBodyLines(sourceLines)[0].warning.reason, /which column/);
    });
  }
});
