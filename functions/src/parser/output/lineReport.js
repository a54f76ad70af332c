import { MAX_NOTES_LENGTH } from '@chalkpost/domain/limits';
import { listDistinct } from '../../reading/arrays.js';
import { WARNINGS } from '../warnings.js';

const ROLE_PRIORITIES = { blank: 0, note: 1, header: 2, slot: 3, flagged: 4 };

export const HEADER_TYPES = new Set(['week', 'day', 'heading', 'restDay', 'reference', 'columns']);
export const PROGRAM_LOCATION = { weekIndex: null, dayIndex: null };

/** Joins `texts` and the statements `notes` into one text, and reports where their lines went. */
export function joinNotes(texts, notes, location, { report, lineWarnings }) {
  if (texts.length + notes.length === 0) return null;
  const keptTexts = listDistinct(texts);
  let length = keptTexts.join('\n').length;
  for (const note of notes) {
    const text = note.line.sender ? `${note.line.sender}: ${note.text}` : note.text;
    length += text.length + 1;
    const warning =
      length > MAX_NOTES_LENGTH
        ? WARNINGS.notesTooLong
        : (lineWarnings.get(note.line.number) ?? note.warning);
    if (warning) {
      report.recordUnread(note, location, warning);
    } else {
      const isHeader = HEADER_TYPES.has(note.type) || note.line.isHeaderPart;
      report.record(note.line.numbers, isHeader ? 'header' : 'note', location);
      keptTexts.push(text);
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

function createEntry(number, role, { weekIndex, dayIndex }, warning) {
  if (role === 'note') return { number, role, weekIndex, dayIndex, slotIndexes: [] };
  if (role !== 'flagged') return { number, role };
  return {
    number,
    role,
    reason: warning.reason,
    weekIndex,
    dayIndex,
    slotIndexes: [],
    unreadParts: [],
  };
}

/** Collects what became of each input line. A line keeps its weightiest role and first location. */
export function createLineReport(lineCount) {
  const entries = Array.from({ length: lineCount }, (_, index) => ({
    number: index + 1,
    role: 'blank',
  }));

  function record(lineNumbers, role, location = PROGRAM_LOCATION, warning = null) {
    const { weekIndex, dayIndex, slotIndex } = location;
    for (const number of lineNumbers) {
      if (ROLE_PRIORITIES[role] > ROLE_PRIORITIES[entries[number - 1].role]) {
        entries[number - 1] = createEntry(number, role, location, warning);
      }
      const entry = entries[number - 1];
      const isSameDay =
        entry.role === role && entry.weekIndex === weekIndex && entry.dayIndex === dayIndex;
      if (isSameDay && slotIndex !== undefined && !entry.slotIndexes.includes(slotIndex))
        entry.slotIndexes.push(slotIndex);
    }
  }

  /** Flags a statement whose words reached no slot, name or note, so that Review can keep them. */
  function recordUnread({ line, text }, { weekIndex, dayIndex }, warning) {
    record(line.numbers, 'flagged', { weekIndex, dayIndex }, warning);
    entries[line.number - 1].unreadParts.push({
      weekIndex,
      dayIndex,
      reason: warning.reason,
      lineNumbers: [...line.numbers],
      ...(text && { text }),
    });
  }

  return {
    entries,
    record,
    recordUnread,
    isUnaccounted: (number) => entries[number - 1].role === 'blank',
  };
}
