import { findExerciseMentions } from '@chalkpost/domain/exercises/mentions';
import { hasPrescription, hasSetsByReps } from '../outline/labels.js';
import { isReferenceHeader } from './columns.js';

// A layout that was misunderstood leaves numbers and exercise names that nothing accounts for.
// Each function here returns a doubt about such a leftover, or undefined.

export const BARE_NUMBER = /^\d[\d.,/ –-]*$/;
const COUNTED_FIELDS = ['sets', 'reps', 'load', 'scheme', 'bareValue'];

export const UNKNOWN_COLUMNS_DOUBT = "It isn't clear what each column holds. Check each number.";

export function mentionsExercise(text) {
  return findExerciseMentions(text).length > 0;
}

/** Audits a cell that is kept as a note because it holds no value for its `column`. */
export function auditNoteCell({ label, role }, cell) {
  if (!label) return /^\d/.test(cell) ? `"${cell}" has no column name.` : undefined;
  if (isReferenceHeader(label)) return undefined;
  const isValue =
    role === 'notes' ? BARE_NUMBER.test(cell) : /^[~@+x×]? ?\d/.test(cell) || hasSetsByReps(cell);
  return isValue ? `"${cell}" under "${label}" was kept as a note. Check this line.` : undefined;
}

/** Audits a cell whose `values` are left out because earlier cells set the same `fields`. */
export function auditSurplusCell(cell, values, fields) {
  // A table may give each load in both units.
  const isConversion = /kg.*lb|lb.*kg/i.test(`${fields.load} ${values.load}`);
  const conflicts =
    !isConversion && COUNTED_FIELDS.some((key) => values[key] && values[key] !== fields[key]);
  return conflicts ? `This row also says ${cell}. Check which applies.` : undefined;
}

/** Audits the `cells` of a row with no name, whose values would go to the exercise above it. */
export function auditUnnamedRow(cells) {
  const name = cells.find(mentionsExercise);
  return name && `Check whether "${name}" is an exercise of its own.`;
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
  return isTableRow && bareNumberCount > loadCount ? UNKNOWN_COLUMNS_DOUBT : undefined;
}
