import { findExerciseMentions } from '@chalkpost/domain/exercises/mentions';
import { hasPrescription, hasSetsByReps } from '../outline/labels.js';
import { isReferenceHeader } from './columns.js';

// A layout that was misunderstood leaves numbers and exercise names that nothing accounts for.
// Each function here returns a warning about such a leftover, or undefined.

export const BARE_NUMBER = /^\d[\d.,/ –-]*$/;
const SET_COUNT = /^\d+(?:-\d+)?(?: ?(?:sets?|rounds?|[x×]))?$/i;
const VOLUME_FIELDS = ['sets', 'reps', 'scheme', 'bareValue'];
const PARTNER_HEADER = /super ?set|pair|accessor|finisher/i;

export const UNKNOWN_COLUMNS_WARNING = "It isn't clear what each column holds. Check each number.";

export function mentionsExercise(text) {
  return findExerciseMentions(text).length > 0;
}

/** Audits a cell that is kept as a note because it holds no value for its `column`. */
export function auditNoteCell({ label, role }, cell) {
  if (!label) return /^\d/.test(cell) ? `"${cell}" has no column name.` : undefined;
  if (isReferenceHeader(label)) return undefined;
  const isValue = /^[~@+x×]? ?\d/.test(cell) || hasSetsByReps(cell);
  const isExercise = () =>
    (/\d/.test(cell) || PARTNER_HEADER.test(label)) && mentionsExercise(cell);
  const isLeftover = role === 'notes' ? BARE_NUMBER.test(cell) : isValue || isExercise();
  return isLeftover ? `"${cell}" under "${label}" was kept as a note. Check this line.` : undefined;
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
