import { MAX_NOTES_LENGTH } from '@chalkpost/domain/limits';
import { listDistinct } from '../../reading/arrays.js';
import { DOUBTS } from '../doubts.js';
import { HEADER_TYPES } from './lineReport.js';

/** Joins `texts` and the statements `notes` into one text, and reports where their lines went. */
export function joinNotes(texts, notes, location, { report, lineDoubts }) {
  if (texts.length + notes.length === 0) return null;
  const keptTexts = listDistinct(texts);
  let length = keptTexts.join('\n').length;
  for (const note of notes) {
    length += note.text.length + 1;
    const doubt =
      length > MAX_NOTES_LENGTH
        ? DOUBTS.notesTooLong
        : (lineDoubts.get(note.line.number) ?? note.doubt);
    if (doubt) {
      report.recordUnread(note, location, doubt);
    } else {
      report.record(note.line.numbers, HEADER_TYPES.has(note.type) ? 'header' : 'note', location);
      keptTexts.push(note.text);
    }
  }
  return keptTexts.join('\n') || null;
}

export function reportUnclear(statements, location, { report, lineDoubts }) {
  for (const statement of statements) {
    report.recordUnread(
      statement,
      location,
      lineDoubts.get(statement.line.number) ?? statement.doubt,
    );
  }
}
