import { MAX_WEEK_COUNT, RANGES } from '@chalkpost/domain/limits';
import { listRange } from '../../reading/arrays.js';
import { createWordSet } from '../wordSet.js';
import { readOrdinal, readRanges } from './ordinals.js';

const WEEK_NOUNS = createWordSet('week weeks wk wks w semana woche semaine');
const MAX_LEAD_IN_TOKENS = 10;
const MAX_DELOAD_LEAD_IN_TOKENS = 5;
// Before "week 3" or "deload", these make it a remark about another time.
const REFERRING_WORDS = createWordSet(`
  in on by after before until from as than like repeat every next last no not if then to at of the
`);

/** Returns the week numbers of `ranges`, or null if there are more than a program can hold. */
function expandWeekRanges(ranges) {
  const count = ranges.reduce((sum, { first, last }) => sum + Math.max(last - first, 0) + 1, 0);
  if (count > MAX_WEEK_COUNT) return null;
  return [
    ...new Set(ranges.flatMap(({ first, last }) => listRange(first, Math.max(first, last) + 1))),
  ];
}

/** Reads "Week 2" or "Weeks 1-3" at `index` as `{ weekNumbers, endIndex }`, or returns null. */
export function readWeekLabel(tokens, index) {
  if (!WEEK_NOUNS.has(tokens[index]?.value)) return null;
  if (tokens[index].value === 'w' && tokens[index + 1]?.isSpaced) return null;
  const list = readRanges(tokens, index + (tokens[index + 1]?.value === '#' ? 2 : 1), readOrdinal);
  return list && { weekNumbers: expandWeekRanges(list.ranges), endIndex: list.endIndex };
}

/** Finds the weeks that a line introduces, also after a title: "Phase 1 (Weeks 1-2)". */
export function findWeekLabel(tokens) {
  const limit = Math.min(tokens.length, MAX_LEAD_IN_TOKENS);
  for (let index = 0; index < limit; index += 1) {
    const label = readWeekLabel(tokens, index);
    if (label) return { ...label, startIndex: index };
    const { type, value } = tokens[index];
    if (type === 'times' || REFERRING_WORDS.has(value) || /^(a|per|this|sets|reps)$/.test(value))
      return null;
  }
  return null;
}

/** Reads "deload", with a factor if one is written ("deload at 50%"), or returns null. */
export function readDeload(tokens) {
  const index = tokens.findIndex(
    ({ value }, position) =>
      value === 'deload' ||
      (value === 'de' && tokens[position + 2]?.value === 'load') ||
      (/^(recovery|light|unload)$/.test(value) && tokens[position + 1]?.value === 'week'),
  );
  if (
    index < 0 ||
    tokens.slice(0, index).some(({ value }) => REFERRING_WORDS.has(value) && value !== 'the')
  )
    return null;
  const percentIndex = tokens.findIndex(({ value }) => value === '%');
  const percent = Number(tokens[percentIndex - 1]?.value);
  const isReduction = tokens.some(({ value }) => /^(by|less|lighter|off|minus)$/.test(value));
  const isVolume = tokens.some(
    ({ type, value }) => type === 'times' || /^(volume|sets|rm)$/.test(value),
  );
  const factor = (isReduction ? 100 - percent : percent) / 100;
  const isUsable =
    !isVolume && factor >= RANGES.deloadFactor.min && factor <= RANGES.deloadFactor.max;
  return { index, factor: isUsable ? factor : null };
}

/** Tells whether a line without a week number announces a deload: "Deload week!". */
export function isDeloadAnnouncement(tokens) {
  const deload = readDeload(tokens);
  if (!deload || deload.index > MAX_DELOAD_LEAD_IN_TOKENS) return false;
  const isConditional = tokens.some(({ value }) =>
    /^(every|next|if|when|after|weeks)$/.test(value),
  );
  const namesWeek = tokens.slice(0, deload.index + 4).some(({ value }) => value === 'week');
  return !isConditional && (namesWeek || tokens.length === 1);
}
