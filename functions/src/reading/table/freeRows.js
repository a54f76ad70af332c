import { splitBefore } from '../arrays.js';
import { hasPrescription, isDayLabel, isScheduleLabel } from '../outline/labels.js';
import { auditJoinedCells } from './audit.js';
import { isPlaceholder, isValueCell, isWholeExercise } from './cells.js';
import { createLine } from './rows.js';

function joinCells([first, ...others]) {
  const isOrdinal =
    /^\d{1,2}$/.test(first) && /^\p{L}{3}/u.test(others[0]) && others.some(hasPrescription);
  const cells = [isOrdinal ? `${first}.` : first, ...others];
  const isHeading = cells.length > 1 && isScheduleLabel(cells[0]);
  return { text: cells.join(isHeading ? ' - ' : ' '), warning: auditJoinedCells(cells) };
}

/** Converts a row that has no header to go by. */
export function readFreeRow(row) {
  const parts = row.cells
    .filter((cell) => !isPlaceholder(cell))
    .flatMap((cell, cellIndex, cells) => {
      const followsList =
        cellIndex > 0 && cells[cellIndex - 1].includes('\n') && !isValueCell(cell);
      return cell
        .split('\n')
        .map((text, index) => ({ text, startsLine: index > 0 || followsList }));
    });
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
