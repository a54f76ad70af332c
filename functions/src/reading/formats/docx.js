import { DomUtils, parseDocument } from 'htmlparser2';
import mammoth from 'mammoth';
import { listRange, splitBefore } from '../arrays.js';
import { groupLinesByWeek } from '../outline/groupByWeek.js';
import { decodeOrRefuse } from '../unreadable.js';
import {
  appendLink,
  assertGridSize,
  buildGrid,
  convertGrids,
  groupContinuedTables,
} from './grid.js';

const LINE_BREAKING_TAG = /^(?:p|h\d|li|br)$/;
const MAMMOTH_OPTIONS = {
  // Pictures are never decoded, and struck-through text is what the trainer took out.
  convertImage: mammoth.images.imgElement(() => ({ src: '' })),
  styleMap: ['strike => !'],
  includeEmbeddedStyleMap: false,
};

function getText(node) {
  if (node.type === 'text') return node.data;
  const text = (node.children ?? []).map(getText).join('');
  const url = node.attribs?.href ?? '';
  if (/^#(?:foot|end)note/.test(url)) return '';
  return LINE_BREAKING_TAG.test(node.name) ? `\n${text}\n` : appendLink(text, url);
}

function containsTable(node) {
  return DomUtils.existsOne((element) => element.name === 'table', node.children ?? []);
}

function readTableGrid(table) {
  const lastRowByColumn = [];
  const cells = DomUtils.getElementsByTagName('tr', table).flatMap((rowElement, row) => {
    let column = 0;
    return rowElement.children.map((cell) => {
      while (lastRowByColumn[column] >= row) column += 1;
      const lastRow = row + (Number(cell.attribs.rowspan) || 1) - 1;
      const lastColumn = column + (Number(cell.attribs.colspan) || 1) - 1;
      assertGridSize(lastRow, lastColumn);
      for (const index of listRange(column, lastColumn + 1)) lastRowByColumn[index] = lastRow;
      return { text: getText(cell).trim(), row, column, lastRow, lastColumn };
    });
  });
  return buildGrid(cells);
}

/** Returns a grid for each table and each run of paragraphs, whose cells are split at tabs. */
function listGrids(nodes) {
  const isTabular = (node) => node.name === 'table' || containsTable(node);
  const runs = splitBefore(nodes, (node, index) => isTabular(node) || isTabular(nodes[index - 1]));
  return runs.flatMap((run) => {
    // A table around other tables only lays out the page.
    if (containsTable(run[0])) return listGrids(run[0].children);
    if (run[0].name === 'table') return [readTableGrid(run[0])];
    const lines = run.map(getText).join('').split('\n').filter(Boolean);
    return [lines.map((line) => line.trim().split(/\t[\t ]*/))];
  });
}

export async function readLines(bytes) {
  const html = await decodeOrRefuse(() =>
    mammoth.convertToHtml({ buffer: bytes }, MAMMOTH_OPTIONS),
  );
  const tables = groupContinuedTables(listGrids(parseDocument(html.value).children));
  return groupLinesByWeek(convertGrids(tables.map((grids) => grids.flat())).flat());
}
