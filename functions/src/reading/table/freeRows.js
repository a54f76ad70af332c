import { splitBefore } from '../arrays.js';
import { hasPrescription, isDayLabel, isScheduleLabel } from '../outline/labels.js';
import { auditJoinedCells } from './audit.js';
import { holdsQuantity, isPlaceholder, isValueCell, isWholeExercise } from './cells.js';
import { splitOffCue } from './records.js';
import { createLine, formatNoteLine } from './rows.js';

// A detail of the client, or an entry in a key, that would be read as part of a workout.
const DETAIL =
  /^(?:(?:age|height|body ?weight|\w+ (?:per|a) week)(?: \(\w+\))?:? \d|(?:rpe|rir|bw|amrap|emom) \p{L}{2,}\D*$|[dbk]b \w+bell$)/iu;

function joinCells([first, ...others]) {
  if (first === '#' || (others.length === 1 && DETAIL.test(`${first} ${others[0]}`)))
    return { text: formatNoteLine([first, ...others]) };
  const isOrdinal =
    /^\d{1,2}$/.test(first) &&
    /^\p{L}{3}/u.test(others[0] ?? '') &&
    (first[0] === '0' || others.some(holdsQuantity));
  const cells = [isOrdinal ? `${first}.` : first, ...others];
  const isHeading = cells.length > 1 && isScheduleLabel(cells[0]);
  return { text: cells.join(isHeading ? ' - ' : ' '), warning: auditJoinedCells(cells) };
}

/** Converts a row that has no header to go by. */
export function readFreeRow(row) {
  const cellsWithCues = row.cells
    .filter((cell) => !isPlaceholder(cell))
    .map((cell) => (/\d/.test(cell) ? [cell] : splitOffCue(cell)));
  const parts = cellsWithCues.flatMap(([cell], cellIndex) => {
    const followsList = cellsWithCues[cellIndex - 1]?.[0].includes('\n') && !isValueCell(cell);
    return cell.split('\n').map((text, index) => ({ text, startsLine: index > 0 || followsList }));
  });
  for (const [, cue] of cellsWithCues)
    if (cue) parts.push({ text: `Note: ${cue}`, startsLine: true });
  const hasNumbers = parts.some(({ text }) => /^\d+$/.test(text) || hasPrescription(text));
  const startsLine = (part, index) => {
    const previousText = parts[index - 1].text;
    if ((index === 1 && /^\w?\d\.?$/.test(previousText)) || /^\w{1,2}[.)]$/.test(previousText))
      return false;
    const followsLabel = isScheduleLabel(previousText);
    const isDayOfWeek = isDayLabel(part.text) && !isDayLabel(previousText);
    return (
      part.startsLine || isWholeExercise(part.text) || (followsLabel && (hasNumbers || isDayOfWeek))
    );
  };
  return splitBefore(parts, startsLine).map((lineParts) => {
    const { text, warning } = joinCells(lineParts.map((part) => part.text));
    return createLine(text, [row], warning);
  });
}
