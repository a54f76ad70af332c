import { hasPrescription, hasSetsByReps } from '../outline/labels.js';
import { BARE_NUMBER, isValueCell, isWholeExercise, mentionsExercise } from './cells.js';
import { getHeaderRole } from './columns.js';
import { createLine, formatNoteLine, getFilledCells } from './rows.js';

// A layout that was misunderstood leaves numbers and exercise names that nothing accounts for.
// Each `audit` function returns a warning about such a leftover, or undefined.

const SET_COUNT = /^\d+(?:-\d+)?(?: ?(?:sets?|rounds?|[x×]))?$/i;
const VOLUME_FIELDS = ['sets', 'reps', 'scheme', 'bareValue'];
const NOTED_LOAD =
  /^(?!weight:|load:|.*(?:actual|prev|last|rm\b|total|vol))(?:equipment: .*\d ?(?:kg|lb)|[^:]*(?:weight|load)[^:]*: \d)/i;
const PARTNER_HEADER = /super ?set|pair|accessor|finisher/i;

const UNKNOWN_COLUMNS_WARNING = "It isn't clear what each column holds. Check each number.";

/** Audits a cell that is kept as a note because it holds no value for its `column`. */
export function auditNoteCell({ label, role, isReference }, cell) {
  if (isReference || cell.startsWith('http')) return undefined;
  const isValue =
    (/\d/.test(cell) && isValueCell(cell)) || hasSetsByReps(cell) || /^\d\S* ?\S*$/.test(cell);
  const isExercise = () =>
    (/^\d/.test(cell) || isWholeExercise(cell) || PARTNER_HEADER.test(label)) &&
    mentionsExercise(cell);
  const isLeftover = role === 'notes' ? BARE_NUMBER.test(cell) : isValue || isExercise();
  if (!isLeftover) return undefined;
  return label
    ? `"${cell}" under "${label}" was kept as a note. Check this line.`
    : `"${cell}" has no column name.`;
}

/** Audits a cell whose `values` are left out because earlier cells set the same `fields`. */
export function auditSurplusCell(cell, values, fields) {
  // A table may repeat a load, or give it in both units.
  const isSameLoad =
    values.load === fields.load || /kg.*lb|lb.*kg/i.test(`${fields.load} ${values.load}`);
  const conflicts = values.load ? !isSameLoad : VOLUME_FIELDS.some((key) => values[key]);
  return conflicts ? `This row also says ${cell}. Check which applies.` : undefined;
}

/** Audits the `fields` of a row for values that don't look like what their column should hold. */
export function auditFields({ fields, setNumber, perSetFields, notes }) {
  const { sets, reps, load = '' } = fields;
  if (sets && !SET_COUNT.test(sets)) return `Check whether "${sets}" is the number of sets.`;
  if (/\d ?[x×] ?[\d.]+$/i.test(load)) return `Check what weight "${load}" means.`;
  const loadNote =
    !load && perSetFields.length === 0 && notes.find((note) => NOTED_LOAD.test(note));
  if (loadNote) return `Check whether "${loadNote}" is the weight to use.`;
  const lacksSetCount =
    reps && !hasSetsByReps(reps) && !sets && !setNumber && perSetFields.length === 0;
  const count = lacksSetCount && notes.find((note) => /: \d$/.test(note));
  return count ? `Check whether "${count}" is the number of sets.` : undefined;
}

/** Audits the `records` that are joined into one exercise. */
export function auditSetCounts(records) {
  const countsUp =
    records.length > 2 && records.every(({ fields }, index) => fields.sets === `${index + 1}`);
  return countsUp ? 'Check whether each row of the table is a single set.' : undefined;
}

/** Audits the `cells` of a row with no name, whose values would go to the exercise above it. */
export function auditUnnamedRow(cells) {
  const name = cells.find(mentionsExercise);
  return name && `Check whether "${name}" is an exercise of its own.`;
}

/** Returns a flagged line for each of `rows` that names an exercise which reached none of `lines`. */
export function listLostRows(rows, lines) {
  const listWords = (text) => text.toLowerCase().match(/\p{L}{3,}/gu) ?? [];
  const keptWords = new Set(lines.flatMap((line) => listWords(line.text)));
  const isLost = (cell) =>
    listWords(cell).some((word) => !keptWords.has(word)) &&
    getHeaderRole(cell) === 'other' &&
    mentionsExercise(cell);
  return rows
    .filter((row) => row.cells.some(isLost))
    .map((row) =>
      createLine(
        formatNoteLine(getFilledCells(row)),
        [row],
        "This row of the table wasn't understood.",
      ),
    );
}

/** Audits the `cells` of a row that are joined into one line with no header to go by. */
export function auditJoinedCells([name, ...cells]) {
  if (cells.filter(hasSetsByReps).length > 1) {
    return 'This row has several prescriptions. Check which applies.';
  }
  const bareNumberCount = cells.filter((cell) => BARE_NUMBER.test(cell)).length;
  // A single number after the prescription is its load.
  const loadCount = BARE_NUMBER.test(cells[cells.findLastIndex(hasPrescription) + 1]) ? 1 : 0;
  const isTableRow =
    cells.some(hasPrescription) ||
    bareNumberCount > 2 ||
    (bareNumberCount > 1 && mentionsExercise(name));
  return isTableRow && bareNumberCount > loadCount ? UNKNOWN_COLUMNS_WARNING : undefined;
}
