import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { convertRows } from './helpers.js';

// prettier-ignore
const CLEAR_ROWS = [
  ['columns in any order', 'Reps|Load|Exercise|Sets', '5|100kg|Squat|3', 'Squat 3x5 @ 100kg'],
  ['a unit given only in the header', 'Lift|Sets|Reps|Weight (lbs)', 'Row|3|8|95', 'Row 3x8 @ 95lb'],
  ['a unit column', 'Lift|Sets|Reps|Load|Unit', 'Row|3|8|95|lbs', 'Row 3x8 @ 95lb'],
  ['a decimal comma', 'Lift|Sets|Reps|kg', 'Row|3|8|42,5', 'Row 3x8 @ 42.5kg'],
  ['snake_case headers', 'exercise_name|sets|reps|rest_seconds', 'Row|3|8|90', 'Row 3x8, rest 90s'],
  ['German headers', 'Übung|Sätze|Wdh.|Gewicht (kg)', 'Row|3|8|40', 'Row 3x8 @ 40kg'],
  ['a whole prescription in a cell', 'Lift|Sets x Reps', 'Row|4x6 @ 70kg', 'Row 4x6 @ 70kg'],
  ['a load after a comma', 'Lift|Dose', 'Row|3 x 10, 10-20 lb', 'Row 3x10, 10-20 lb'],
  ['reps before sets', 'Lift|Reps x Sets', 'Row|12 x 3', 'Row 3x12'],
  ['minimum and maximum reps', 'Lift|Sets|Min Reps|Max Reps', 'Row|3|8|12', 'Row 3x8-12'],
  ['a percentage stored as a fraction', 'Lift|Sets|Reps|%1RM', 'Row|5|3|0.825', 'Row 5x3 @ 82.5%'],
  ['effort and tempo', 'Lift|Sets|Reps|RPE|Tempo', 'Row|3|8|7.5|3010', 'Row 3x8 RPE 7.5, tempo 3010'],
  ['a duration column', 'Exercise|Sets|Reps|Time (sec)', 'Plank|3|-|40', 'Plank 3x40s'],
  ['a rest time stored as a time of day', 'Lift|Sets|Reps|Rest', 'Row|3|8|1:30:00 AM', 'Row 3x8, rest 90s'],
  ['a rep range turned into a date', 'Lift|Sets|Reps', 'Row|3|12-Aug', 'Row 3x8-12'],
  ['a rep range turned into a day-first date', 'Lift|Sets|Reps', 'Row|3|08/12/2026', 'Row 3x8-12'],
  ['a list of reps and loads', 'Lift|Sets|Reps|kg', 'Row|3|10/8/8|40/50/50', 'Row 1x10 @ 40kg, 2x8 @ 50kg'],
  ['a load in words as a note', 'Lift|Sets|Reps|Load', 'Row|3|8|red band', 'Row 3x8 (Load: red band)'],
  ['an unknown column as a note', 'Lift|Sets|Reps|Grip', 'Row|3|8|wide', 'Row 3x8 (Grip: wide)'],
  ['a header that only mentions its role', 'Lift|Sets|Reps|Dumbbell weight', 'Row|3|8|20', 'Row 3x8 @ 20'],
  ['a load with its percentage', 'Lift|Sets|Reps|Load (% 1RM)|kg', 'Row|3|8|70|50', 'Row 3x8 @ 50kg (70%)'],
  ['headers worded as questions', 'What to do|How many reps|How many sets|How heavy', 'Row|8|3|40', 'Row 3x8 @ 40'],
  ['top and back-off sets', 'Lift|Top set|Back-off sets', 'Squat|1x3 @ 120kg|3x5 @ 100kg', 'Squat 1x3 @ 120kg, 3x5 @ 100kg'],
  ['a rep scheme with a load for each set', 'Lift|Rep scheme|kg', 'Row|10, 8, 6|40/45/50', 'Row 1x10 @ 40kg, 1x8 @ 45kg, 1x6 @ 50kg'],
  ['a prescription beside empty log columns', 'Lift|Prescribed|Weight|Reps', 'Row|3x8||___', 'Row 3x8'],
  ['a cue below the name', 'Lift|Sets|Reps', 'Back Squat\nPause at the bottom|3|5', 'Back Squat 3x5 (Pause at the bottom)'],
  ['names under an unknown header', 'Area|Ex.|Sets|Reps', 'Upper back|Face Pull|3|8', 'Face Pull 3x8 (Area: Upper back)'],
  ['names beside a movement pattern', 'Movement|Exercise|Sets|Reps', 'Horizontal pull|Face Pull|3|8', 'Face Pull 3x8 (Movement: Horizontal pull)'],
  ['three fields in a cell', 'Lift|Sets / Reps / Load', 'Row|3 / 8 / 60kg', 'Row 3x8 @ 60kg'],
  ['fields in the order of their header', 'Lift|lb x Reps x Sets', 'Row|95 x 8 x 3', 'Row 3x8 @ 95lb'],
  ['a tempo and a rest in a cell', 'Lift|Sets|Reps|Tempo / Rest', 'Row|3|8|3010 / 90', 'Row 3x8, tempo 3010, rest 90s'],
  ['a load after a dash', 'Lift|Plan', 'Row|3x6-8 - 40kg', 'Row 3x6-8 @ 40kg'],
  ['a light load, which must not pass for an RPE', 'Lift|Sets|Reps|Load', 'Curl|3|12|8', 'Curl 3x12 weight 8'],
  ['equal reps for left and right', 'Lift|Sets|Reps', 'Lunge|3|10/10', 'Lunge 3x10 each side'],
  ['a list of loads with decimals', 'Lift|Sets|Reps|kg', 'Row|2|8|42.5,47.5', 'Row 1x8 @ 42.5kg, 1x8 @ 47.5kg'],
  ['a unit typed in the next cell', 'Lift|Sets|Reps|Load|', 'Row|3|8|95|lb', 'Row 3x8 @ 95 lb'],
  ['a time for each set', 'Lift|Set 1|Set 2', 'Plank|45s|30s', 'Plank 1x45s, 1x30s'],
  ['a header with a remark in brackets', 'Exercise (tap for video)|Sets (#)|Reps', 'Row|3|8', 'Row 3x8'],
  ['the only column that can be the sets', 'Lift|Reps|', 'Row|8|3', 'Row 3x8'],
  ["the header's unit for a load among words", 'Lift|Sets|Reps|lbs', 'Dip|3|8|BW+25', 'Dip 3x8 @ BW+25lb'],
  ["the header's unit for each load of a prescription", 'Lift|Load (lb)', 'Squat|1x3 @ 225, 2x5 @ 185', 'Squat 1x3 @ 225lb, 2x5 @ 185lb'],
  ['a line for each set in a cell', 'Lift|Reps|lb', 'Row|10\n8|95\n105', 'Row 1x10 @ 95lb, 1x8 @ 105lb'],
  ['a rep range turned into a German date', 'Lift|Sets|Reps', 'Row|3|08. Dez', 'Row 3x8-12'],
  ['a logged load where none is planned', 'Lift|Planned|Actual|Sets|Reps', 'Row|-|85kg|3|8', 'Row 3x8 @ 85kg'],
  ['logged sets and reps where none are planned', 'Lift|Sets done|Reps done|kg', 'Row|3|8|40', 'Row 3x8 @ 40kg'],
  ['an RPE among words', 'Lift|Sets|Reps|RPE', 'Row|3|8|@7 at most', 'Row 3x8 RPE 7 at most'],
  ['reps in reserve under a header of two ratings', 'Lift|Sets|Reps|RIR / Effort', 'Row|3|8|2 RIR', 'Row 3x8 2 RIR'],
  ['a percentage and a load in two columns', 'Lift|Sets|Reps|Intensity|kg', 'Row|3|8|70%|50', 'Row 3x8 @ 50kg (70%)'],
  ['a set count for each side', 'Lift|Sets|Reps', 'Lunge|3 per leg|10', 'Lunge 3x10 (per leg)'],
  ['listed sets in the order of their header', 'Lift|Sets (kg x reps)', 'Curl|6x15, 8x12', 'Curl 1x15 @ 6kg, 1x12 @ 8kg'],
  ['a field in brackets', 'Lift|Reps (sets)', 'Row|5 (3)', 'Row 3x5'],
  ["the header's unit for a load before a remark", 'Lift|Sets|Reps|lbs', 'Row|3|8|95 (was 90)', 'Row 3x8 @ 95lb (was 90)'],
  ['the reps of a distance as sets', 'Drill|Reps|Distance', 'Sprint|6|100m', 'Sprint 6x100m'],
  ['two loads that a comma separates', 'Lift|Sets|Reps|kg', 'Row|2|8|60,70', 'Row 1x8 @ 60kg, 1x8 @ 70kg'],
  ['work and rest in a cell', 'Drill|Work : Rest|Rounds', 'Burpee|20s : 40s|6', 'Burpee 6x20s, rest 40s'],
  ['a week of the exercise that heads the table', 'Week|Sets x Reps|RPE', '2|4x8|7', 'Week 2: 4x8 RPE 7'],
  ['a superset label', '#|Lift|Sets|Reps', 'A1|Row|3|8', 'A1. Row 3x8'],
];

// prettier-ignore
const UNCERTAIN_ROWS = [
  ['a formula error', 'Lift|Sets|Reps|Load', 'Row|3|8|#REF!', /formula under "Load"/],
  ['a rest time that fits minutes and seconds', 'Lift|Sets|Reps|Rest', 'Row|3|8|7', /minutes or 7 seconds/],
  ['a rest time that may be minutes and seconds', 'Lift|Sets|Reps|Rest', 'Row|3|8|1.3', /rest of 1.3/],
  ['a weight among the equipment', 'Lift|Sets|Reps|Equipment', 'Swing|3|8|16kg kettlebell', /the weight to use/],
  ['a duration with no unit', 'Exercise|Sets|Time', 'Bike|1|20', /no unit for 20/],
  ['a list of reps turned into a date', 'Lift|Sets|Reps', 'Row|3|2008-12-10', /into the date/],
  ['more sets than listed reps', 'Lift|Sets|Reps', 'Row|4|12/10/8', /number of sets/],
  ['a set whose load could be its reps', 'Lift|Set 1|Set 2', 'Curl|12x10|12x8', /which is the weight/],
  ['logged numbers that could be reps or loads', 'Lift|Reps|Set 1|Set 2', 'Dip|8-12|12|10', /reps or the weight/],
  ['columns that were printed apart from their names', 'Load|Rest', '60|90', /names no exercise/],
  ['values with no exercise', 'Lift|Sets|Reps', '|3|8', /names no exercise/],
];

describe('a table row', () => {
  for (const [description, header, row, expectedText] of CLEAR_ROWS) {
    test(`reads ${description}`, () => {
      assert.deepEqual(convertRows(header, row), [{ text: expectedText, rowIndexes: [1] }]);
    });
  }

  for (const [description, header, row, expectedWarning] of UNCERTAIN_ROWS) {
    test(`flags ${description}`, () => {
      assert.match(convertRows(header, row)[0].warning, expectedWarning);
    });
  }
});
