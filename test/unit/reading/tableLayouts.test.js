import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import fc from 'fast-check';
import { convertRows, convertRowsToTexts } from './helpers.js';

// prettier-ignore
const LAYOUTS = {
  'title and blank rows above the header': [
    ['Spring Plan', '', 'Exercise|Sets|Reps', '||', 'Squat|3|5'],
    ['Spring Plan', 'Squat 3x5'],
  ],
  'a unit stated above the table': [
    ['All weights are in pounds', 'Exercise|Sets|Reps|Weight', 'Squat|3|5|185'],
    ['All weights are in pounds', 'Squat 3x5 @ 185lb'],
  ],
  'a day column that is blank below each day': [
    ['Day|Focus|Exercise|Sets|Reps', 'Monday|Legs|Squat|3|5', '||Lunge|2|10', 'Tuesday||Rest'],
    ['Monday - Legs', 'Squat 3x5', 'Lunge 2x10', 'Tuesday - Rest'],
  ],
  'week and day numbers on every row': [
    ['Week|Day|Exercise|Sets|Reps', '1|1|Squat|3|5', '1|1|Row|3|8', '2|1|Squat|4|5'],
    ['Week 1', 'Day 1', 'Squat 3x5', 'Row 3x8', 'Week 2', 'Day 1', 'Squat 4x5'],
  ],
  'the day as the header of the exercise column': [
    ['Monday|Sets|Reps', 'Squat|3|5', 'Friday|Sets|Reps', 'Row|3|8'],
    ['Monday', 'Squat 3x5', 'Friday', 'Row 3x8'],
  ],
  'a row a set': [
    ['Exercise|Set|Reps|kg', 'Squat|1|5|80', '|2|5|90', '|3|5|90'],
    ['Squat 1x5 @ 80kg, 2x5 @ 90kg'],
  ],
  'a top set and back-off sets': [
    ['Exercise|Sets|Reps|kg', 'Squat|1|3|120', 'Squat|2|5|100'],
    ['Squat 1x3 @ 120kg, 2x5 @ 100kg'],
  ],
  'a column pair a set': [
    ['Exercise|Set 1||Set 2|', '|kg|Reps|kg|Reps', 'Squat|80|8|90|6', 'Row|40|10||'],
    ['Squat 1x8 @ 80kg, 1x6 @ 90kg', 'Row 1x10 @ 40kg'],
  ],
  'weeks side by side with their own columns': [
    ['|Week 1||Week 2||', 'Exercise|Sets|Reps|Sets|Reps|Notes', 'Day 1', 'Squat|3|8|4|6|brace'],
    ['Week 1', 'Day 1', 'Squat 3x8 (brace)', 'Week 2', 'Day 1', 'Squat 4x6 (brace)'],
  ],
  'weeks side by side under each day': [
    ['Monday', 'Exercise|Week 1|Week 2', 'Squat|3x8|4x6', 'Friday', 'Exercise|Week 1|Week 2', 'Row|3x10|4x10'],
    ['Week 1', 'Monday', 'Squat 3x8', 'Friday', 'Row 3x10', 'Week 2', 'Monday', 'Squat 4x6', 'Friday', 'Row 4x10'],
  ],
  'a load a week beside shared sets and reps': [
    ['Exercise|Sets|Reps|Wk 1 (kg)|Wk 2 (kg)', 'Squat|3|5|80|85'],
    ['Week 1', 'Squat 3x5 @ 80kg', 'Week 2', 'Squat 3x5 @ 85kg'],
  ],
  'an exercise that one week leaves out': [
    ['Exercise|Week 1|Week 2', 'Squat|3x8|4x6', 'Dip|-|3x5'],
    ['Week 1', 'Squat 3x8', 'Week 2', 'Squat 4x6', 'Dip 3x5'],
  ],
  'days side by side in two bands': [
    ['Mon||Tue|', 'Exercise|Sets x Reps|Exercise|Sets x Reps', 'Squat|3x5|Row|3x8', 'Thu||Fri|', 'Exercise|Sets x Reps|Exercise|Sets x Reps', 'Lunge|2x9|Dip|2x6'],
    ['Mon', 'Squat 3x5', 'Tue', 'Row 3x8', 'Thu', 'Lunge 2x9', 'Fri', 'Dip 2x6'],
  ],
  'days ticked beside each exercise': [
    ['Exercise|Sets|Reps|Mon|Fri', 'Squat|3|5|x|x', 'Row|3|8||x'],
    ['Mon', 'Squat 3x5', 'Fri', 'Squat 3x5', 'Row 3x8'],
  ],
  'a calendar with a workout in each cell': [
    ['Week|Mon|Tue', '1|Squat 3x5\nRow 3x8|Rest', '2|Squat 4x5|Rest'],
    ['Week 1', 'Mon', 'Squat 3x5', 'Row 3x8', 'Tue', 'Rest', 'Week 2', 'Mon', 'Squat 4x5', 'Tue', 'Rest'],
  ],
  'lists under free headings': [
    ['Push|Pull', 'Bench 3x5|Row 3x8', 'Dip 2x10|'],
    ['Push', 'Bench 3x5', 'Dip 2x10', 'Pull', 'Row 3x8'],
  ],
  'a column an exercise and a row a week': [
    ['Week|Squat|Bench', '1|5x5 @ 80kg|3x8', '2|5x5 @ 85kg|4x8'],
    ['Week 1', 'Squat 5x5 @ 80kg', 'Bench 3x8', 'Week 2', 'Squat 5x5 @ 85kg', 'Bench 4x8'],
  ],
  'headers down the first column': [
    ['Exercise|Squat|Row', 'Sets|3|4', 'Reps|5|8'],
    ['Squat 3x5', 'Row 4x8'],
  ],
  'two exercises stacked in one row': [
    ['Exercise|Sets|Reps', 'Curl\nDip|3|10\n12'],
    ['Curl 3x10', 'Dip 3x12'],
  ],
  'a superset column': [
    ['Superset|Exercise|Sets|Reps', 'A|Curl|3|10', 'A|Dip|3|12'],
    ['A1. Curl 3x10', 'A2. Dip 3x12'],
  ],
  'a row for reps and another for weight': [
    ['Exercise||Set 1|Set 2', 'Squat|Reps|8|6', '|Weight (kg)|60|70'],
    ['Squat 1x8 @ 60kg, 1x6 @ 70kg'],
  ],
  'a row a week under each exercise': [
    ['Mon', 'Exercise|Week|Sets|Reps', 'Squat|1|3|5', '|2|4|5', 'Row|1|3|8', '|2|4|8'],
    ['Week 1', 'Mon', 'Squat 3x5', 'Row 3x8', 'Week 2', 'Mon', 'Squat 4x5', 'Row 4x8'],
  ],
  'named days down a column that the week heads': [
    ['Week 1|Exercise|Sets|Reps', 'Heavy|Squat|3|5', '|Row|3|8'],
    ['Week 1', 'Day: Heavy', 'Squat 3x5', 'Row 3x8'],
  ],
  'labels typed in two cells': [
    ['Week:|2', 'Day:|Monday', 'Exercise|Sets|Reps', 'Squat|3|5'],
    ['Week 2', 'Monday', 'Squat 3x5'],
  ],
  'maxes above the program as notes': [
    ['Lift|1RM', 'Squat|140', 'Exercise|Sets|Reps', 'Squat|3|5'],
    ['Note: Lift - 1RM', 'Note: Squat - 140', 'Squat 3x5'],
  ],
  'a header repeated at a page break': [
    ['Day|Exercise|Sets|Reps', 'Mon|Squat|3|5', 'Day|Exercise|Sets|Reps', 'Mon|Row|3|8'],
    ['Mon', 'Squat 3x5', 'Row 3x8'],
  ],
  'labels that lost the width of their merged cells': [
    ['|Set 1|Set 2', 'Exercise|kg|Reps|kg|Reps', 'Squat|80|8|90|6'],
    ['Squat 1x8 @ 80kg, 1x6 @ 90kg'],
  ],
  'a figure that could pass for a missing load as a separate note': [
    ['Exercise|Sets|Reps|Volume', 'Dip|3|8|300'],
    ['Dip 3x8', 'Note: Volume: 300'],
  ],
  'week numbers below a merged header': [
    ['Exercise|Sets|Reps|Week|', '|||1|2', 'Squat|3|5|80kg|85kg'],
    ['Week 1', 'Squat 3x5 @ 80kg', 'Week 2', 'Squat 3x5 @ 85kg'],
  ],
  'weeks numbered in words': [
    ['Exercise|Week One|Week Two', 'Squat|3x8|4x6'],
    ['Week One', 'Squat 3x8', 'Week Two', 'Squat 4x6'],
  ],
  'side-by-side headings that name a week and a day': [
    ['Week 1 - Push|Week 2 - Push', 'Dip 3x8|Dip 4x8', 'Week 1 - Pull|Week 2 - Pull', 'Row 3x9|Row 4x9'],
    ['Week 1 - Push', 'Dip 3x8', 'Week 1 - Pull', 'Row 3x9', 'Week 2 - Push', 'Dip 4x8', 'Week 2 - Pull', 'Row 4x9'],
  ],
  'warm-up and work sets under a two-row header': [
    ['Exercise|Warm-up||Work sets||', '|Sets|Reps|Sets|Reps|lb', 'Squat|2|8|3|5|185'],
    ['Squat 3x5 @ 185lb', 'Note: Warm-up Sets: 2; Warm-up Reps: 8'],
  ],
  'a row a set, each labelled with its number': [
    ['Slot|Exercise|Set|Reps', '1|Dip|Set 1|8', '|Dip|Set 2|6', '2|Row|Set 1|9'],
    ['Dip 1x8, 1x6', 'Row 1x9'],
  ],
  'minimum and maximum reps under one merged header': [
    ['Exercise|Sets|Reps|', '||Min|Max', 'Dip|3|8|12'],
    ['Dip 3x8-12'],
  ],
  'no header': [
    ['Monday|Squat|3|5|100kg', '|Row|3x8'],
    ['Monday', 'Squat 3x5 @ 100kg', 'Row 3x8'],
  ],
  'no header and the load first': [
    ['Squat|100|3|5', 'Row|42.5|4|12'],
    ['Squat 3x5 @ 100', 'Row 4x12 @ 42.5'],
  ],
  'no header and the reps before the sets': [
    ['Curl|12|3', 'Row|5|3'],
    ['Curl 3x12', 'Row 3x5'],
  ],
  'a column of times under an unknown header as the rest': [
    ['Lift|Sets|Reps|Gap', 'Squat|3|5|2 min', 'Row|3|8|90s'],
    ['Squat 3x5, rest 2 min', 'Row 3x8, rest 90s'],
  ],
  'a load in both units': [
    ['Lift|Sets|Reps|kg|lbs', 'Row|3|8|50|110'],
    ['Row 3x8 @ 50kg', 'Note: lbs: 110'],
  ],
  'a cue with a number as a separate note': [
    ['Lift|Sets|Reps|Key points', 'Row|3|8|2 second squeeze'],
    ['Row 3x8', 'Note: 2 second squeeze'],
  ],
  "exercises side by side in a day's row": [
    ['Day|Exercise 1|Sets|Reps|Exercise 2|Sets|Reps', 'Mon|Squat|3|5|Dip|3|8', 'Fri|Row|4|8|Curl|2|12'],
    ['Mon', 'Squat 3x5', 'Dip 3x8', 'Fri', 'Row 4x8', 'Curl 2x12'],
  ],
  "a whole exercise in each cell of a day's row": [
    ['Day|Main lift|Finisher', 'Mon|Squat 3x5|Plank 2x30s'],
    ['Mon', 'Squat 3x5', 'Plank 2x30s'],
  ],
  'phases side by side as their weeks': [
    ['Lift|Phase 1 (weeks 1-3)|Phase 2 (weeks 4-6)', 'Squat|3x10|4x6'],
    ['weeks 1-3 - Phase 1', 'Squat 3x10', 'weeks 4-6 - Phase 2', 'Squat 4x6'],
  ],
  'a table for each exercise, side by side': [
    ['Squat|||Row', 'Set|Reps||Set|Reps', '1|8||1|12', '2|6||2|10'],
    ['Squat', '1x8, 1x6', 'Row', '1x12, 1x10'],
  ],
  'repeated column pairs with no labels as sets': [
    ['Lift|kg|Reps|kg|Reps|kg|Reps', 'Squat|60|8|70|6|80|4'],
    ['Squat 1x8 @ 60kg, 1x6 @ 70kg, 1x4 @ 80kg'],
  ],
  'a column after the last set as common to all sets': [
    ['|Set 1||Set 2', 'Lift|kg|Reps|kg|Reps|RPE', 'Squat|60|8|60|8|7'],
    ['Squat 2x8 @ 60kg RPE 7'],
  ],
  'weeks below a merged load header': [
    ['Lift|Sets|Reps|Load (lb)|', '|||Week 1|Week 2', 'Row|3|8|95|100'],
    ['Week 1', 'Row 3x8 @ 95lb', 'Week 2', 'Row 3x8 @ 100lb'],
  ],
  'blank week columns as a log to fill in': [
    ['Lift|Sets|Reps|Week 1|Week 2', 'Row|3|8||'],
    ['Row 3x8'],
  ],
  'logged sets beside a full prescription as a note': [
    ['Lift|Sets|Reps|kg|Set 1|Set 2', 'Row|2|8|40|8|7'],
    ['Row 2x8 @ 40kg', 'Note: Set 1: 8; Set 2: 7'],
  ],
  'a ditto mark as the cell above': [
    ['Lift|Sets|Reps', 'Row|3|8', 'Dip|"|"'],
    ['Row 3x8', 'Dip 3x8'],
  ],
  '"same" under a week as the week before': [
    ['Lift|Week 1|Week 2', 'Row|3x8|same'],
    ['Week 1', 'Row 3x8', 'Week 2', 'Row 3x8'],
  ],
  'two exercises joined by a plus sign': [
    ['Lift|Sets|Reps', 'Curl + Dip|3|10 + 12'],
    ['Curl 3x10', 'Dip 3x12'],
  ],
  'a day and its list in each cell': [
    ['Mon\nSquat 3x5|Tue\nRow 3x8', 'Thu\nDip 3x6'],
    ['Mon', 'Squat 3x5', 'Tue', 'Row 3x8', 'Thu', 'Dip 3x6'],
  ],
  "the client's details beside the table as notes": [
    ['Age|41||Lift|Sets|Reps', 'Waist|84||Row|3|8'],
    ['Note: Age - 41', 'Note: Waist - 84', 'Row 3x8'],
  ],
  'a sign-off below the day column': [
    ['Day|Lift|Sets|Reps', 'Mon|Row|3|8', 'Have fun'],
    ['Mon', 'Row 3x8', 'Have fun'],
  ],
  'a label that is repeated over each of its columns': [
    ['|Week 1|Week 1|Week 2|Week 2', 'Lift|Sets|Reps|Sets|Reps', 'Row|3|8|4|6'],
    ['Week 1', 'Row 3x8', 'Week 2', 'Row 4x6'],
  ],
  'weeks beside a blank corner': [
    ['|Week 1|Week 2', 'Squat|3x8|4x6'],
    ['Week 1', 'Squat 3x8', 'Week 2', 'Squat 4x6'],
  ],
  'an overview with the length of each session as notes': [
    ['Day|Focus|Duration', 'Mon|Upper|50 min', 'Fri|Lower|40 min', 'Mon', 'Row 3x8'],
    ['Note: Day - Focus - Duration', 'Note: Mon - Upper - 50 min', 'Note: Fri - Lower - 40 min', 'Mon', 'Row 3x8'],
  ],
  'phases that each restart at week 1': [
    ['Week 1', 'Mon', 'Squat 3x8', 'Week 2', 'Mon', 'Squat 4x8', 'Week 1', 'Mon', 'Squat 5x3'],
    ['Week 1', 'Mon', 'Squat 3x8', 'Week 2', 'Mon', 'Squat 4x8', 'Week 1', 'Mon', 'Squat 5x3'],
  ],
};

describe('convertTableToLines', () => {
  for (const [description, [rows, expectedTexts]] of Object.entries(LAYOUTS)) {
    test(`reads ${description}`, () => {
      assert.deepEqual(convertRowsToTexts(...rows), expectedTexts);
    });
  }

  test('names the source rows of each line', () => {
    const [line] = convertRows('Exercise|Set|Reps', '', 'Squat|1|5', '|2|3');
    assert.deepEqual(line.rowIndexes, [2, 3]);
  });

  test('keeps every free-text cell of any grid', () => {
    const knownCell = fc.constantFrom(
      ...'Exercise|Sets|Reps|Load|Day|Week|Notes|Set 1|Week 1|Week 2|Mon|Fri|Rest|3|8|3x5|||'.split(
        '|',
      ),
    );
    const grid = fc.array(fc.array(knownCell, { maxLength: 6 }), { minLength: 1, maxLength: 7 });
    const property = fc.property(grid, fc.nat(), fc.nat(5), (rows, rowSeed, columnIndex) => {
      const dataRow = ['3', '8', '', '', '', ''].with(columnIndex, 'Zercher carry');
      const allRows = rows.toSpliced(1 + (rowSeed % rows.length), 0, dataRow);
      const texts = convertRowsToTexts(...allRows.map((cells) => cells.join('|')));
      assert.match(texts.join('\n'), /Zercher carry/);
    });
    fc.assert(property, { seed: 4, numRuns: 1500 });
  });
});
