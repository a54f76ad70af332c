import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { extractFileText } from '../../../functions/src/reading/index.js';
import { buildWorkbook } from '../../fixtures/files/buildOfficeFiles.js';
import { extractLines } from './helpers.js';

const HEADER = ['Exercise', 'Sets', 'Reps', 'kg'];
const SQUAT_TABLE = [HEADER, ['Squat', 3, 5, 80]];
const ROW_TABLE = [HEADER, ['Row', 3, 8, 40]];

const readWorkbook = (sheets, options) => extractLines(buildWorkbook(sheets, options), 'plan.xlsx');
const readCsv = (text) => extractLines(Buffer.from(text), 'plan.csv');
const setSheetFields = (fields) => ({
  editWorkbook: (workbook) => Object.assign(workbook.Sheets.Plan, fields),
});

describe('a workbook', () => {
  for (const bookType of ['xlsx', 'xls', 'ods']) {
    test(`is read as .${bookType}`, async () => {
      const bytes = buildWorkbook({ Plan: SQUAT_TABLE }, { bookType });
      assert.deepEqual(await extractLines(bytes, `plan.${bookType}`), ['Squat 3x5 @ 80kg']);
    });
  }

  test('takes weeks from tab names and keeps their shared title once', async () => {
    const rows = [['Base Block'], ['Monday'], ...SQUAT_TABLE];
    const day = ['Monday', 'Squat 3x5 @ 80kg'];
    const lines = await readWorkbook({ 'Week 1': rows, 'Week 2': rows });
    assert.deepEqual(lines, ['Base Block', 'Week 1', ...day, 'Week 2', ...day]);
  });

  test('takes days from tab names', async () => {
    const lines = await readWorkbook({ Legs: SQUAT_TABLE, Friday: ROW_TABLE });
    assert.deepEqual(lines, ['Day: Legs', 'Squat 3x5 @ 80kg', 'Friday', 'Row 3x8 @ 40kg']);
  });

  test('collects each week from the tabs of its days', async () => {
    const header = ['Exercise', 'Week 1', 'Week 2'];
    const lines = await readWorkbook({
      Mon: [header, ['Squat', '3x5', '4x5']],
      Fri: [header, ['Row', '3x8', '4x8']],
    });
    assert.equal(
      lines.join('|'),
      'Week 1|Mon|Squat 3x5|Fri|Row 3x8|Week 2|Mon|Squat 4x5|Fri|Row 4x8',
    );
  });

  test('keeps a tab of maxes as notes', async () => {
    const lines = await readWorkbook({ Plan: SQUAT_TABLE, Maxes: [['Squat', 140]] });
    assert.deepEqual(lines, ['Note: Maxes', 'Note: Squat - 140', 'Squat 3x5 @ 80kg']);
  });

  test('flags a hidden tab of workouts', async () => {
    const editWorkbook = (workbook) => (workbook.Workbook = { Sheets: [{}, { Hidden: 1 }] });
    const bytes = buildWorkbook({ Plan: SQUAT_TABLE, Old: ROW_TABLE }, { editWorkbook });
    const { uncertainLines } = await extractFileText({ bytes, fileName: 'plan.xlsx' });
    assert.match(uncertainLines[0].reason, /unhide/);
  });

  test('uses the saved result of a formula', async () => {
    const options = setSheetFields({ D2: { t: 'n', f: '110*0.75', v: 82.50000000001 } });
    assert.deepEqual(await readWorkbook({ Plan: SQUAT_TABLE }, options), ['Squat 3x5 @ 82.5kg']);
  });

  test('flags a formula with no saved result', async () => {
    const bytes = buildWorkbook(
      { Plan: SQUAT_TABLE },
      setSheetFields({ D2: { t: 'n', f: 'F1*0.8' } }),
    );
    const { uncertainLines } = await extractFileText({ bytes, fileName: 'plan.xlsx' });
    assert.deepEqual(uncertainLines, [
      { number: 1, reason: 'The formula under "kg" has no result. Type the value.' },
    ]);
  });

  test('restores a rep range stored as a date', async () => {
    const august12 = { t: 'n', v: 46246, z: 'd-mmm' };
    const lines = await readWorkbook({ Plan: SQUAT_TABLE }, setSheetFields({ C2: august12 }));
    assert.deepEqual(lines, ['Squat 3x8-12 @ 80kg']);
  });

  test('keeps the link on an exercise name as a note', async () => {
    const linkedName = { t: 's', v: 'Squat', l: { Target: 'https://example.com/squat' } };
    const lines = await readWorkbook({ Plan: SQUAT_TABLE }, setSheetFields({ A2: linkedName }));
    assert.deepEqual(lines, ['Squat 3x5 @ 80kg (https://example.com/squat)']);
  });

  test('takes the unit from a number format without its rounding', async () => {
    const options = setSheetFields({
      D1: { t: 's', v: 'Load' },
      D2: { t: 'n', v: 22.5, z: '0 "lbs"' },
    });
    assert.deepEqual(await readWorkbook({ Plan: SQUAT_TABLE }, options), ['Squat 3x5 @ 22.5lb']);
  });

  test('applies a merged prescription to each week that it spans', async () => {
    const options = setSheetFields({ '!merges': [{ s: { r: 1, c: 1 }, e: { r: 1, c: 2 } }] });
    const lines = await readWorkbook(
      {
        Plan: [
          ['Exercise', 'Week 1', 'Week 2'],
          ['Dip', '3x8'],
        ],
      },
      options,
    );
    assert.deepEqual(lines, ['Week 1', 'Dip 3x8', 'Week 2', 'Dip 3x8']);
  });

  test('leaves out a long tab with no workouts', async () => {
    const foodRows = Array.from({ length: 100 }, () => ['Oats', 380]);
    const lines = await readWorkbook({ Plan: SQUAT_TABLE, Foods: foodRows });
    assert.deepEqual(lines, ['Note: the tab "Foods" was left out', 'Squat 3x5 @ 80kg']);
  });

  test('applies a merged set count to each row that it spans', async () => {
    const options = setSheetFields({ '!merges': [{ s: { r: 1, c: 1 }, e: { r: 2, c: 1 } }] });
    const lines = await readWorkbook({ Plan: [...SQUAT_TABLE, ['Dip', null, 10]] }, options);
    assert.equal(lines[1], 'Dip 3x10');
  });
});

describe('a CSV file', () => {
  test('may use semicolons and decimal commas below a title', async () => {
    const lines = await readCsv(
      '\uFEFFPlan, spring\r\nExercise;Sets;Reps;kg\r\nSquat;3;5;82,5\r\n',
    );
    assert.deepEqual(lines, ['Plan, spring', 'Squat 3x5 @ 82.5kg']);
  });

  test("may start with Excel's separator line", async () => {
    assert.deepEqual(await readCsv('sep=;\nExercise;Sets;Reps\nSquat;3;5'), ['Squat 3x5']);
  });
});
