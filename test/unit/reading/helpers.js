import { readFileSync } from 'node:fs';
import { extractFileText } from '../../../functions/src/reading/index.js';
import { convertTableToLines } from '../../../functions/src/reading/table/index.js';

/** Converts a table given as rows with `|` between cells. */
export function convertRows(...rows) {
  return convertTableToLines(rows.map((row) => row.split('|')));
}

export function convertRowsToTexts(...rows) {
  return convertRows(...rows).map((line) => line.text);
}

export async function extractLines(bytes, fileName) {
  const { text } = await extractFileText({ bytes, fileName });
  return text.split('\n');
}

export function readFixture(fileName) {
  return readFileSync(new URL(`../../fixtures/files/${fileName}`, import.meta.url));
}
