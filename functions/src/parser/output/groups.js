import { formatGroupLabel } from '@chalkpost/domain/editing/supersets';
import { splitBefore } from '../../reading/arrays.js';

const SUPERSET_LINE_PATTERN = /^(?:super ?set(?:ted)? (?:with|w\/)|ss|s\/s):?$/i;

/** "Superset with" may end the previous exercise's line or stand on a line between the two. */
function announcesPartner({ parts, notes }) {
  return (
    parts.at(-1).terms.at(-1).value === 'superset with' ||
    notes.some(({ text }) => SUPERSET_LINE_PATTERN.test(text))
  );
}

function isGroupedWith({ line, block, isPaired }, previous) {
  if (isPaired || announcesPartner(previous) || (block?.isGroup && block === previous.block))
    return true;
  return line.groupLabel !== null && line.groupLabel === previous.line.groupLabel;
}

/** Returns, for each of a day's exercises, the letter of its superset or circuit, or null. */
export function labelGroups(exercises) {
  const labels = [];
  let groupCount = 0;
  for (const members of splitBefore(
    exercises,
    (exercise, index) => !isGroupedWith(exercise, exercises[index - 1]),
  )) {
    const label = members.length > 1 ? formatGroupLabel(groupCount) : null;
    if (label) groupCount += 1;
    labels.push(...members.map(() => label));
  }
  return labels;
}
