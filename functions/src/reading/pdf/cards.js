import { splitBefore } from '../arrays.js';
import { hasSetsByReps, isScheduleLabel } from '../outline/labels.js';
import {
  findNotationRole,
  holdsQuantity,
  holdsValues,
  isValueCell,
  mentionsExercise,
} from '../table/cells.js';
import { isValueHeader } from '../table/columns.js';
import { listTexts, measureOverlap } from './boxes.js';

// Designed pages give each exercise a card, whose parts line up in neither rows nor columns.

const MAX_CAPTION_DISTANCE_EM = 2;

function joinCaption(pair) {
  const [caption, value] = pair.toSorted((a, b) => a.size - b.size);
  const isNear = Math.abs(caption.y - value.y) < MAX_CAPTION_DISTANCE_EM * value.size;
  const isPair = isNear && caption.size < value.size && measureOverlap(caption, value) > 0;
  const isCaption = isValueHeader(caption.text) && !holdsQuantity(caption.text);
  if (!isPair || !isCaption || !isValueCell(value.text)) return null;
  return { ...value, text: `${caption.text.replace(/:$/, '')}: ${value.text}` };
}

/** Joins each figure to the small caption that is drawn with it: "3" over "SETS" is "SETS: 3". */
export function joinCaptions(boxes) {
  const joinedBoxes = [];
  for (const box of boxes) {
    const figure = joinedBoxes.length > 0 && joinCaption([joinedBoxes.at(-1), box]);
    if (figure) joinedBoxes.pop();
    joinedBoxes.push({ ...(figure || box), order: joinedBoxes.length });
  }
  return joinedBoxes;
}

/** Regroups `rows` in drawing order if that, unlike position, puts each name by its numbers. */
export function readCards(rows) {
  const isName = ({ text }) => mentionsExercise(text);
  const isVolume = ({ text }) =>
    hasSetsByReps(text) || findNotationRole(text) === 'scheme' || /^sets:/i.test(text);
  const lacksName = (row) =>
    row.some(isName)
      ? row.filter(isVolume).length > row.filter(isName).length
      : row.some(isVolume) || holdsValues(listTexts(row));
  if (!rows.some((row) => row.length > 1 && lacksName(row)) || !rows.flat().some(isVolume))
    return null;
  const days = splitBefore(rows.flat(), ({ text }) => isScheduleLabel(text));
  const cells = days.flatMap(([label, ...others]) => [
    label,
    ...others.sort((a, b) => a.order - b.order),
  ]);
  const exercises = splitBefore(cells, (_, index) => isVolume(cells[index - 1]));
  if (!exercises.every((parts) => parts.some(isName) || !parts.some(isVolume))) return null;
  const isOrdinal = (cell, next) => /^\d{1,2}$/.test(cell.text) && next && isName(next);
  const opensCard = (cell, i) =>
    isScheduleLabel(cell.text) ||
    isOrdinal(cell, cells[i + 1]) ||
    (isName(cell) && !isOrdinal(cells[i - 1], cell));
  return splitBefore(cells, opensCard).flatMap((card) => {
    const cues = card.slice(1).filter((cell) => !isName(cell) && !holdsQuantity(cell.text));
    return [card.filter((cell) => !cues.includes(cell)), ...cues.map((cue) => [cue])];
  });
}
