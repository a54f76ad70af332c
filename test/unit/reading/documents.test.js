import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { buildDocx } from '../../fixtures/files/buildOfficeFiles.js';
import { extractLines, readFixture } from './helpers.js';

const HEADER = ['Exercise', 'Sets', 'Reps'];

const readDocx = (blocks) => extractLines(buildDocx(blocks), 'plan.docx');

describe('a Word document', () => {
  test('keeps paragraphs and tables in order', async () => {
    const lines = await readDocx([
      'Monday',
      [HEADER, ['Squat', '3', '5']],
      'Clean &amp; press 3x3',
    ]);
    assert.deepEqual(lines, ['Monday', 'Squat 3x5', 'Clean & press 3x3']);
  });

  test('reads tables nested in a layout table', async () => {
    const leftCell = ['Monday', [HEADER, ['Squat', '3', '5']]];
    const rightCell = ['Friday', [HEADER, ['Row', '3', '8']]];
    const lines = await readDocx([[[leftCell, rightCell]]]);
    assert.deepEqual(lines, ['Monday', 'Squat 3x5', 'Friday', 'Row 3x8']);
  });

  test('applies a header to the later tables that have none', async () => {
    const firstTable = [
      ['Exercise', 'Reps', 'Sets'],
      ['Squat', '5', '3'],
    ];
    const lines = await readDocx([firstTable, 'Friday', [['Row', '6', '4']]]);
    assert.deepEqual(lines, ['Squat 3x5', 'Friday', 'Row 4x6']);
  });

  test('leaves out struck-through text', async () => {
    const struckRun = '<w:r><w:rPr><w:strike/></w:rPr><w:t>5</w:t></w:r>';
    const paragraph = `<w:p><w:r><w:t>Squat 3x</w:t></w:r>${struckRun}<w:r><w:t>8</w:t></w:r></w:p>`;
    assert.deepEqual(await readDocx([paragraph]), ['Squat 3x8']);
  });

  test('reads a Word 97 table with two paragraphs in a cell', async () => {
    const bytes = readFixture('word97.doc');
    assert.deepEqual(await extractLines(bytes, 'plan.doc'), [
      'Monday',
      'Squat 3x5 (Brace hard Use a belt)',
      'Row 3x8',
    ]);
  });
});

describe('a text file', () => {
  test('is unchanged but for its byte order mark and line endings', async () => {
    const lines = await extractLines(Buffer.from('\uFEFF# Mon\r\n\r\nSquat 3×5'), 'plan.md');
    assert.deepEqual(lines, ['# Mon', '', 'Squat 3×5']);
  });
});
