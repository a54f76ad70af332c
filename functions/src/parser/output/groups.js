import { splitBefore } from '../../reading/arrays.js';

const LETTER_COUNT = 26;

function isGroupedWith(exercise, previous) {
  const { line, block, isPaired } = exercise;
  if (isPaired || previous.parts.at(-1).terms.at(-1).value === 'superset with') return true;
  if (/^(?:super ?set(?:ted)? (?:with|w\/)|ss|s\/s):?$/i.test(previous.notes.at(-1)?.text))
    return true;
  if (block?.isGroup && block === previous.block) return true;
  return line.groupLabel !== null && line.groupLabel === previous.line.groupLabel;
}

function formatGroupLabel(index) {
  const letter = String.fromCharCode('A'.charCodeAt(0) + (index % LETTER_COUNT));
  return letter.repeat(1 + Math.floor(index / LETTER_COUNT));
}

/** Returns, for each of a day's exercises, the letter of its superset or circuit, or null. */
export function labelGroups(exercises) {
  let groupCount = 0;
  return splitBefore(
    exercises,
    (exercise, index) => !isGroupedWith(exercise, exercises[index - 1]),
  ).flatMap((members) => {
    const label = members.length > 1 ? formatGroupLabel(groupCount++) : null;
    return members.map(() => label);
  });
}
