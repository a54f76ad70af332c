import { MAX_NOTES_LENGTH } from '@chalkpost/domain/limits';
import { listDistinct } from '../../reading/arrays.js';
import { WARNINGS } from '../warnings.js';
import { HEADER_TYPES } from './lineReport.js';

/** Joins `texts` and the statements `notes` into one text, and reports where their lines went. */
export function joinNotes(texts, notes, location, { report, lineWarnings }) {
  if (texts.length + notes.length === 0) return null;
  const keptTexts = listDistinct(texts);
  let length = keptTexts.join('\n').length;
  for (const note of notes) {
    length += note.text.length + 1;
    const warning =
      length > MAX_NOTES_LENGTH
        ? WARNINGS.notesTooLong
        : (lineWarnings.get(note.line.number) ?? note.warning);
    if (warning) {
      report.recordUnread(note, location, warning);
    } else {
      report.record(note.line.numbers, HEADER_TYPES.has(note.type) ? 'header' : 'note', location);
      keptTexts.push(note.text);
    }
  }
  return keptTexts.join('\n') || null;
}

export function reportUnclear(statements, location, { report, lineWarnings }) {
  for (const statement of statements) {
    report.recordUnread(
      statement,
      location,
      lineWarnings.get(statement.line.number) ?? statement.warning,
    );
  }
}
