import Papa from 'papaparse';
import { isHeaderRow } from '../table/columns.js';
import { createUnreadableError, ONLY_HEADER_CAUSE } from '../unreadable.js';
import { convertGrids } from './grid.js';
import { decodeText } from './text.js';

const DELIMITERS = ['\t', ';', ',', '|'];
const HEADER_SEARCH_ROW_COUNT = 50;

/** Title rows and decimal commas mislead Papa's guess, so a delimiter that yields a header wins. */
function findHeaderDelimiter(text) {
  return DELIMITERS.find((delimiter) => {
    const { data } = Papa.parse(text, { delimiter, preview: HEADER_SEARCH_ROW_COUNT });
    return data.some(isHeaderRow);
  });
}

export function readLines(bytes) {
  const text = decodeText(bytes).replace(/^"?sep=."?\n/, '');
  const { data, errors } = Papa.parse(text, {
    delimiter: findHeaderDelimiter(text),
    skipEmptyLines: 'greedy',
  });
  const quoteError = errors.find((error) => error.code === 'MissingQuotes');
  if (quoteError) {
    throw createUnreadableError(`A quotation mark in row ${quoteError.row + 1} is never closed.`);
  }
  const lines = convertGrids([data]).flat();
  if (lines.length === 0 && data.length > 0) throw createUnreadableError(ONLY_HEADER_CAUSE);
  return lines;
}
