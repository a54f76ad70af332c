import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { buildPdf } from '../../fixtures/files/buildPdf.js';
import { extractLines } from './helpers.js';

const CELL_WIDTH = 100;
const ROW_HEIGHT = 32;
const LINE_HEIGHT = 13;
const HEADER = ['Exercise', 'Sets', 'Reps'];

/** A cell is its text, `{ text, rowSpan, columnSpan }`, or null where a merged cell covers it. */
function drawTable(rows) {
  return rows.flatMap((cells, rowIndex) =>
    cells.flatMap((cell, columnIndex) => {
      if (cell === null) return [];
      const { text = cell, rowSpan = 1, columnSpan = 1 } = cell;
      const [x, y] = [50 + columnIndex * CELL_WIDTH, 120 + rowIndex * ROW_HEIGHT];
      const outline = { x, y, width: columnSpan * CELL_WIDTH, height: rowSpan * ROW_HEIGHT };
      const lines = text.split('\n').filter(Boolean);
      const firstY = y + outline.height - 5 - (lines.length - 1) * LINE_HEIGHT;
      return [
        outline,
        ...lines.map((line, index) => ({ text: line, x: x + 5, y: firstY + index * LINE_HEIGHT })),
      ];
    }),
  );
}

const readPages = (...pages) => extractLines(buildPdf(pages), 'plan.pdf');

describe('a PDF table with borders', () => {
  test('is read whatever order its text is drawn in', async () => {
    const page = drawTable([
      HEADER,
      ['Rear Foot Elevated\nSplit Squat', '3', '8'],
      ['Dip', '2', '10'],
    ]);
    assert.deepEqual(await readPages(page.toReversed()), [
      'Rear Foot Elevated Split Squat 3x8',
      'Dip 2x10',
    ]);
  });

  test('applies a merged set count to each row that it spans', async () => {
    const page = drawTable([
      HEADER,
      ['Curl', { text: '3', rowSpan: 2 }, '10'],
      ['Dip', null, '12'],
    ]);
    assert.deepEqual(await readPages(page), ['Curl 3x10', 'Dip 3x12']);
  });

  test('reads a header of two rows with merged cells', async () => {
    const page = drawTable([
      [
        { text: 'Item', rowSpan: 2 },
        { text: 'Week 1', columnSpan: 2 },
        null,
        { text: 'Week 2', columnSpan: 2 },
      ],
      [null, 'Sets', 'Reps', 'Sets', 'Reps'],
      ['Dip', '3', '8', '4', '6'],
    ]);
    assert.deepEqual(await readPages(page), ['Week 1', 'Dip 3x8', 'Week 2', 'Dip 4x6']);
  });

  test('keeps its empty columns on a page with no header', async () => {
    const lines = await readPages(
      drawTable([
        [...HEADER, 'Load', 'Rest'],
        ['Row', '3', '8', '40kg', ''],
      ]),
      drawTable([['Dip', '3', '10', '', '60']]),
    );
    assert.deepEqual(lines, ['Row 3x8 @ 40kg', 'Dip 3x10, rest 60s']);
  });

  test('does not take an underline for a border', async () => {
    const page = drawTable([HEADER, ['Rear Foot Elevated\nSplit Squat', '3', '8']]);
    const { x, y } = page.find((item) => item.text === 'Rear Foot Elevated');
    const underline = { x, y: y + 1, width: 84, height: 0 };
    assert.deepEqual(await readPages([...page.toReversed(), underline]), [
      'Rear Foot Elevated Split Squat 3x8',
    ]);
  });
});
