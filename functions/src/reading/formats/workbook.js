import { read } from '@e965/xlsx';
import { groupLinesByWeek } from '../outline/groupByWeek.js';
import {
  hasPrescription,
  hasSetsByReps,
  isDayLabel,
  isScheduleLabel,
  isWeekLabel,
} from '../outline/labels.js';
import { isPlaceholder } from '../table/cells.js';
import { createUnreadableError, decodeOrRefuse, ONLY_HEADER_CAUSE } from '../unreadable.js';
import { convertGrids } from './grid.js';
import { readSheetGrid } from './sheetGrid.js';

const MAX_NOTE_ROW_COUNT = 30;
const DEFAULT_SHEET_NAME = /^(?:sheet|table|tabelle|feuil|hoja|foglio|blad) ?\d*$/i;
const REFERENCE_SHEET_NAME =
  /max|\b(?:1 ?rms?|p[rb]s?)\b|records|library|nutrition|measure|check.?in|note|info|intro|instruction|read ?me|start|overview|guide|setup|input|glossary/i;

function holdsWorkouts({ name, lines }) {
  const texts = lines.map((line) => line.text);
  if (isScheduleLabel(name)) return true;
  const schemeCount = texts.filter(hasSetsByReps).length;
  if (REFERENCE_SHEET_NAME.test(name)) return schemeCount >= Math.max(2, texts.length / 4);
  return schemeCount > 0 || texts.filter(hasPrescription).length >= texts.length / 5;
}

function convertToNotes({ name, grid }) {
  const rowTexts = grid
    .map((cells) =>
      cells
        .filter((cell) => !isPlaceholder(cell))
        .join(' - ')
        .replace(/\s+/g, ' '),
    )
    .filter(Boolean);
  if (rowTexts.length > MAX_NOTE_ROW_COUNT) {
    const warning = 'No exercises were found on this tab, and it is too long to keep as notes.';
    return { text: `Note: the tab "${name}" was left out`, warning };
  }
  const warning = REFERENCE_SHEET_NAME.test(name)
    ? undefined
    : `No exercises were found on the tab "${name}", so it was kept as notes.`;
  return [
    { text: `Note: ${name}`, warning },
    ...rowTexts.map((text) => ({ text: `Note: ${text}` })),
  ];
}

function formatSheetName(name, lines) {
  if (isScheduleLabel(name)) return name.replace(/^w ?(?=\d)/i, 'Week ');
  if (lines.some((line) => isDayLabel(line.text))) return name;
  const isOneDay = lines
    .slice(0, 2)
    .every(({ text }) => hasPrescription(text) || isWeekLabel(text));
  return isOneDay && !/warm|cool|phase|block/i.test(name) ? `Day: ${name}` : `${name}:`;
}

/** Puts the tab's name before its workouts, unless the tab has a heading of that kind itself. */
function addSheetHeading({ name, lines }, isOnlySheet) {
  const hasLine = (isLabel) => lines.some((line) => isLabel(line.text));
  if (isWeekLabel(name) && hasLine(isWeekLabel)) {
    const needsDeloadMark = /deload/i.test(name) && !hasLine((text) => /deload/i.test(text));
    return lines.map((line) =>
      needsDeloadMark && isWeekLabel(line.text) ? { text: `${line.text} (deload)` } : line,
    );
  }
  const isUninformative = isScheduleLabel(name)
    ? isDayLabel(name) && hasLine(isDayLabel)
    : isOnlySheet ||
      DEFAULT_SHEET_NAME.test(name) ||
      hasLine((text) => !hasPrescription(text) && text.toLowerCase().includes(name.toLowerCase()));
  if (isUninformative) return lines;
  return [{ text: formatSheetName(name, lines) }, ...lines];
}

/** Counts the title lines that open every tab alike. */
function countSharedTitleLines([firstSheet, ...otherSheets]) {
  const isSharedTitle = ({ text }, index) =>
    !isScheduleLabel(text) &&
    !hasPrescription(text) &&
    ((isDayLabel(firstSheet.name) && !/^(?:warm|main|prep)/i.test(text)) ||
      !hasPrescription(firstSheet.lines[index + 1]?.text ?? '')) &&
    otherSheets.every((sheet) => sheet.lines[index]?.text === text);
  return Math.max(
    0,
    firstSheet.lines.findIndex((line, index) => !isSharedTitle(line, index)),
  );
}

function readSheets(workbook) {
  const sheets = workbook.SheetNames.map((name, index) => ({
    name: name.replace(/[_\s]+/g, ' ').trim(),
    isHidden: Boolean(workbook.Workbook?.Sheets?.[index]?.Hidden),
    grid: readSheetGrid(workbook.Sheets[name]),
  }));
  return sheets.filter((sheet) => sheet.grid.length > 0);
}

export async function readLines(bytes) {
  const options = { cellNF: true, cellHTML: false, sheetStubs: true };
  const sheetGrids = await decodeOrRefuse(() => readSheets(read(bytes, options)));
  const linesBySheet = convertGrids(sheetGrids.map((sheet) => sheet.grid));
  const allSheets = sheetGrids.map((sheet, index) => ({ ...sheet, lines: linesBySheet[index] }));
  const sheets = allSheets.filter((sheet) => !sheet.isHidden);
  if (sheets.length === 0) return [];
  if (linesBySheet.flat().length === 0) throw createUnreadableError(ONLY_HEADER_CAUSE);

  const programSheets = sheets.some(holdsWorkouts) ? sheets.filter(holdsWorkouts) : sheets;
  const titleLineCount = countSharedTitleLines(programSheets);
  const programLines = programSheets.flatMap(({ name, lines }) =>
    addSheetHeading({ name, lines: lines.slice(titleLineCount) }, programSheets.length === 1),
  );
  const hiddenSheetLines = allSheets
    .filter((sheet) => sheet.isHidden && holdsWorkouts(sheet))
    .map(({ name }) => ({
      text: `Note: the hidden tab "${name}" was left out`,
      warning: 'To import this tab, unhide it and choose the file again.',
    }));
  return [
    ...programSheets[0].lines.slice(0, titleLineCount),
    ...sheets.filter((sheet) => !programSheets.includes(sheet)).flatMap(convertToNotes),
    ...hiddenSheetLines,
    ...groupLinesByWeek(programLines),
  ];
}
