import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { extractFileText } from '../../../functions/src/reading/index.js';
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

describe('a PDF table that runs over a page break', () => {
  async function listFlaggedLines(...pages) {
    const bytes = buildPdf(pages);
    const { text, uncertainLines } = await extractFileText({ bytes, fileName: 'plan.pdf' });
    return uncertainLines.map(({ number }) => text.split('\n')[number - 1]);
  }

  const drawPages = (lastRow, firstRow) => [
    drawTable([HEADER, ['Dip', '2', '10'], lastRow]),
    drawTable([firstRow, ['Curl', '4', '12']]),
  ];

  test('flags a row whose name ends on the next page', async () => {
    const pages = drawPages(['Incline Bench', '3', '8'], ['Dumbbell Row', '', '']);
    assert.deepEqual(await listFlaggedLines(...pages), ['Incline Bench 3x8']);
  });

  test('flags a row whose name starts on the previous page', async () => {
    const pages = drawPages(['Rear Foot', '', ''], ['Split Squat', '3', '8']);
    assert.deepEqual(await listFlaggedLines(...pages), ['Split Squat 3x8']);
  });

  test('flags a row without borders whose reps end on the next page', async () => {
    const pages = drawPages(['Lunge', '3', '8 each'], ['', '', 'leg']);
    const textPages = pages.map((page) => page.filter((item) => item.text));
    assert.deepEqual(await listFlaggedLines(...textPages), ['Lunge 3x8 each']);
  });

  test('flags nothing if the break is between two rows', async () => {
    const pages = drawPages(['Lunge', '3', '8'], ['Row', '5', '6']);
    assert.deepEqual(await listFlaggedLines(...pages), []);
  });
});
