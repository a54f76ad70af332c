import { groupBy } from '../arrays.js';
import { isRestLabel } from '../outline/labels.js';
import { auditFields, auditNoteCell, auditSurplusCell, auditUnnamedRow } from './audit.js';
import { holdsQuantity, isConnector, isPlaceholder, mentionsExercise } from './cells.js';
import { findUnit, isValueRole } from './columns.js';
import { appendUnit, readValueCell } from './values.js';

const MAX_VALUE_LENGTH = 80;
const FORMULA_ERROR = /^(?:#(?:REF|VALUE|DIV\/0|NAME|N\/A|NUM|NULL|ERROR|#+)[!?]?$|=[A-Z($'\d])/;
const TRAILING_LINK = / \((https?:\S+)\)$/;
const MACHINE_SETTING = /^(?:pin|level|plate|setting|band) #?\d+$/i;
const NUMBER_LINES = /^[\d.,\n]+$/;
const CUE = /^\p{Lu}\S* \S+ \S/u;
const TEXT_ROLES = ['week', 'day', 'date', 'title', 'exercise'];

/** Such a cell places or names the exercise. Any other cell is a value or a note. */
function isStructuralCell({ role }, cell) {
  if (role === 'unit') return findUnit(cell) !== '' || /^reps?$/i.test(cell);
  if (role === 'order' || role === 'setNumber') return /^(?:set )?\w{1,3}[.)]?$/i.test(cell);
  if (role === 'group') return /^(?:[a-z]\d?|\d[a-z]?)$/i.test(cell);
  return TEXT_ROLES.includes(role);
}

function formatNote(column, cell) {
  const needsLabel = column.role !== 'notes' && column.label;
  return needsLabel ? `${column.label.replace(/:$/, '')}: ${cell}` : cell;
}

function isPrescriptionCell({ role }, cell) {
  if (!isValueRole(role) || role === 'setNumber' || cell.length > MAX_VALUE_LENGTH) return false;
  if (role === 'load' && MACHINE_SETTING.test(cell)) return false;
  return role === 'scheme' || holdsQuantity(cell);
}

/** Reads `entries` into prescription fields. What fits no free field goes to `record.notes`. */
function readFields(entries, record, loadUnit) {
  const fields = {};
  for (const { column, cell } of entries) {
    if (FORMULA_ERROR.test(cell)) {
      record.notes.push(formatNote(column, cell));
      if (isValueRole(column.role)) {
        record.warnings.push(`The formula under "${column.label}" has no result. Type the value.`);
      }
      continue;
    }
    if (!isPrescriptionCell(column, cell)) {
      record.notes.push(formatNote(column, cell));
      record.warnings.push(auditNoteCell(column, cell));
      continue;
    }
    const { warning, ...values } = readValueCell(cell, column, loadUnit);
    if (Object.keys(values).some((key) => fields[key])) {
      record.notes.push(formatNote(column, cell));
      record.warnings.push(auditSurplusCell(cell, values, fields));
      continue;
    }
    Object.assign(fields, values);
    record.warnings.push(warning);
  }
  return fields;
}

/** Splits a name cell into the name and any cue that is typed on the lines below it. */
export function splitOffCue(cell) {
  const [firstLine, ...otherLines] = cell.split('\n');
  const cue = otherLines.join(' ');
  const isRemark = /^\(.{15,}\)$/.test(cue) || (CUE.test(cue) && !mentionsExercise(cue));
  return isRemark && mentionsExercise(firstLine)
    ? [firstLine, cue.replace(/^\((.*)\)$/, '$1')]
    : [cell];
}

/**
 * Reads a row into `{ row, fields, perSetFields, notes, warnings }`, with the text of each
 * structural column (`exercise`, `day`, ...) under the name of its role.
 */
export function readRecord(row, columns, defaultLoadUnit) {
  const record = { row, notes: [], warnings: [] };
  const entries = [];
  const asides = [];
  for (const column of columns) {
    const source = row.cells[column.index];
    const [text, cue] = column.role === 'exercise' ? splitOffCue(source) : [source];
    const [cell, link] = text
      .replaceAll('\n', NUMBER_LINES.test(text) ? '/' : ' ')
      .split(TRAILING_LINK);
    asides.push(...[cue, link].filter(Boolean));
    if (isPlaceholder(cell) || isConnector(cell)) continue;
    if (isStructuralCell(column, cell) && !record[column.role]) record[column.role] = cell;
    else if (isRestLabel(cell) && !record.exercise) record.exercise = cell;
    else entries.push({ column, cell });
  }

  const rowUnit = findUnit(record.unit ?? '');
  const isLoadUnit = ['kg', 'lb', '%'].includes(rowUnit);
  const loadUnit = isLoadUnit ? rowUnit : defaultLoadUnit;
  const entriesBySet = groupBy(entries, ({ column }) => column.setKey);
  record.fields = readFields(entriesBySet.get(undefined) ?? [], record, loadUnit);
  if (record.fields.reps && !isLoadUnit)
    record.fields.reps = appendUnit(record.fields.reps, rowUnit);
  entriesBySet.delete(undefined);
  record.perSetFields = [...entriesBySet.values()]
    .map((setEntries) => readFields(setEntries, record, loadUnit))
    .filter((fields) => Object.keys(fields).length > 0);
  if (!record.exercise && hasValues(record) && !/[2-9]$/.test(record.setNumber)) {
    const strayEntries = entries.filter(({ column }) => column.role !== 'notes');
    record.warnings.push(auditUnnamedRow(strayEntries.map(({ cell }) => cell)));
  }
  record.warnings.push(auditFields(record));
  record.notes.push(...asides);
  return record;
}

export function hasValues(record) {
  return Object.keys(record.fields).length > 0 || record.perSetFields.length > 0;
}
