import { UNITS } from '../tokens/units.js';
import { createWordSet } from '../wordSet.js';
import { measureDate } from './dates.js';
import { HEADING_RANKS, rankHeading } from './headings.js';
import { readOrdinal, readRanges } from './ordinals.js';

const DAYS_PER_WEEK = 7;
const WEEKDAY_SPELLINGS = [
  'monday mon lunes montag lundi',
  'tuesday tue tues martes dienstag mardi',
  'wednesday wed weds wednes wensday wendsday miércoles mittwoch mercredi',
  'thursday thu thur thurs jueves donnerstag jeudi',
  'friday fri viernes freitag vendredi',
  'saturday sat sábado samstag samedi',
  'sunday sun domingo sonntag dimanche',
];
const WEEKDAYS = new Map(
  WEEKDAY_SPELLINGS.flatMap((spellings, index) => {
    const words = spellings.split(' ');
    return [...words, `${words[0]}s`, `${words[0]}'s`].map((word) => [word, index + 1]);
  }),
);
const WEEKDAY_INITIALS = new Map(
  Object.entries({
    m: 1,
    mo: 1,
    t: 2,
    tu: 2,
    w: 3,
    we: 3,
    th: 4,
    r: 4,
    f: 5,
    fr: 5,
    sa: 6,
    s: 6,
    su: 7,
  }),
);
const WEEKDAY_GROUPS = new Map(
  Object.entries({
    weekend: [6, 7],
    weekends: [6, 7],
    weekdays: [1, 2, 3, 4, 5],
    mwf: [1, 3, 5],
    tth: [2, 4],
  }),
);
const DAY_NOUNS = createWordSet('day days d session workout training routine wo dia día tag jour');
const NOT_AFTER_WEEKDAY = createWordSet('salutation salutations salute down');

function readWeekday(tokens, index) {
  return NOT_AFTER_WEEKDAY.has(tokens[index + 1]?.value)
    ? null
    : (WEEKDAYS.get(tokens[index]?.value) ?? null);
}

function readWeekdayOrInitial(tokens, index) {
  return readWeekday(tokens, index) ?? WEEKDAY_INITIALS.get(tokens[index]?.value) ?? null;
}

function expandWeekdayRange({ first, last }) {
  const length = ((last - first + DAYS_PER_WEEK) % DAYS_PER_WEEK) + 1;
  return Array.from({ length }, (_, offset) => ((first - 1 + offset) % DAYS_PER_WEEK) + 1);
}

/** Initials are weekdays only before a colon or a spaced dash, or as a list: "M -", "M/W/F". */
function readInitials(tokens, index) {
  const list = index === 0 && readRanges(tokens, index, readWeekdayOrInitial);
  if (!list) return null;
  const next = tokens[list.endIndex];
  const isLabel =
    next?.value === ':' || (next?.value === '-' && tokens[list.endIndex + 1]?.isSpaced);
  // Logging apps mark a warm-up set as "W: 60 kg x 5".
  const hasName = tokens
    .slice(list.endIndex)
    .some(({ type, value }) => type === 'word' && !UNITS.has(value));
  return (isLabel && (hasName || list.endIndex + 1 === tokens.length)) ||
    (list.ranges.length > 1 && list.ranges[0].first < list.ranges[1].first)
    ? list
    : null;
}

function readWeekdays(tokens, index) {
  const group = WEEKDAY_GROUPS.get(tokens[index]?.value);
  if (group) return { weekdays: group, endIndex: index + 1 };
  const list = readRanges(tokens, index, readWeekday) ?? readInitials(tokens, index);
  if (!list) return null;
  const weekdays = list.ranges.flatMap(expandWeekdayRange);
  let { endIndex } = list;
  for (; readWeekday(tokens, endIndex); endIndex += 1) weekdays.push(readWeekday(tokens, endIndex));
  return { weekdays: [...new Set(weekdays)], endIndex };
}

/** "A" is a workout alone on its line, before a title, or before several exercises. */
function isLetterLabel(tokens) {
  if (!/^[a-d]$/.test(tokens[0].value) || !/^([:(-]|undefined)$/.test(tokens[1]?.value))
    return false;
  const rest = tokens.slice(2);
  const exerciseCount =
    rest.filter(
      ({ value }, index) =>
        /^[,;]$/.test(value) &&
        rest[index - 1]?.type === 'number' &&
        rest.slice(index + 2, index + 7).some(({ type }) => type === 'times') &&
        rest[index + 1].type === 'word',
    ).length + 1;
  return (
    rest.length === 0 ||
    exerciseCount > 1 ||
    (!rest.some(({ type }) => type === 'number') && rankHeading(rest) > HEADING_RANKS.section)
  );
}

/** "Day 1", "Days 1 & 3", "Workout A", "Session #2". `keys` identify them for later references. */
function readNumberedDays(tokens, index) {
  if (tokens[index]?.type === 'number' && /^(st|nd|rd|th)$/.test(tokens[index + 1]?.value)) {
    return DAY_NOUNS.has(tokens[index + 2]?.value)
      ? { keys: [tokens[index].value], endIndex: index + 3 }
      : null;
  }
  if (index === 0 && isLetterLabel(tokens)) return { keys: [tokens[0].value], endIndex: 1 };
  if (!DAY_NOUNS.has(tokens[index]?.value)) return null;
  const hasSign =
    tokens[index + 1]?.value === '#' ||
    (tokens[index + 1]?.value === '-' && !tokens[index + 2]?.isSpaced);
  const numberIndex = index + (hasSign ? 2 : 1);
  const letter = tokens[numberIndex]?.value;
  if (/^(?:[a-g]|i{1,3}|iv|vi?|\d\.\d)$/.test(letter))
    return { keys: [letter], endIndex: numberIndex + 1 };
  const list = readRanges(tokens, numberIndex, readOrdinal);
  if (!list) return null;
  const keys = list.ranges.flatMap(({ first, last }) =>
    Array.from(
      { length: Math.min(last - first, DAYS_PER_WEEK) + 1 },
      (_, offset) => `${first + offset}`,
    ),
  );
  const isPlausible = keys.length > 0 && keys.length <= DAYS_PER_WEEK;
  return isPlausible
    ? { keys, endIndex: list.endIndex }
    : { keys: [`${list.ranges[0].first}`], endIndex: numberIndex + 1 };
}

function skipPunctuation(tokens, index) {
  let next = index;
  while (next - index < 3 && ['separator', 'open', 'close'].includes(tokens[next]?.type)) next += 1;
  return next;
}

/** "3/14" starts a day if it stands alone, or before a weekday or a workout's title. */
function isShortDateLabel(tokens, index) {
  const length = index === 0 && tokens[1]?.value !== '-' ? measureDate(tokens, index, true) : 0;
  if (length === 0 || length > 3 || (length === 1 && tokens[1]?.value !== '.')) return false;
  const rest = tokens.slice(skipPunctuation(tokens, length));
  return (
    rest.length === 0 ||
    WEEKDAYS.has(rest[0].value) ||
    (rest.length <= 4 && rankHeading(rest) !== null)
  );
}

/**
 * Reads the labels of a day from `startIndex`: weekdays, a day number and a date, in any order.
 * Returns `{ weekdays, keys, isDated, endIndex }` or null.
 */
export function readDayLabel(tokens, startIndex) {
  const label = { weekdays: [], keys: [], isDated: false, endIndex: startIndex };
  for (let index = startIndex; ; index = skipPunctuation(tokens, label.endIndex)) {
    const dateLength = label.isDated
      ? 0
      : measureDate(tokens, index, label.endIndex > startIndex || isShortDateLabel(tokens, index));
    const part =
      (label.weekdays.length === 0 && readWeekdays(tokens, index)) ||
      (label.keys.length === 0 && readNumberedDays(tokens, index)) ||
      (dateLength > 0 && { isDated: true, endIndex: index + dateLength });
    if (!part) break;
    Object.assign(label, part);
  }
  if (tokens[label.endIndex]?.type === 'close' && label.endIndex > startIndex) label.endIndex += 1;
  return label.endIndex > startIndex ? label : null;
}

const MAX_LEAD_IN_TOKENS = 8;
// After one of these, a day is being talked about rather than introduced.
const REFERRING_WORDS = createWordSet(`
  if last since from as than until till by is was repeat see like after before job done did missed except
`);

/** "Legs - March 3" or "gym 3/10". */
function endsTitleWithDate(tokens, index) {
  const length = measureDate(tokens, index, true);
  if (length < 2 || index + length < tokens.length - (tokens.at(-1).type === 'close' ? 1 : 0))
    return false;
  const title = tokens.slice(0, index);
  return (
    measureDate(tokens, index) > 0 ||
    rankHeading(title) === HEADING_RANKS.workout ||
    /^(gym|workout|session|training)$/.test(title[0].value)
  );
}

/** Finds the day that a line introduces, after at most a few words: "Oh and for Sunday". */
export function findDayLabel(tokens) {
  const limit = Math.min(tokens.length, MAX_LEAD_IN_TOKENS);
  for (let index = 0; index < limit; index += 1) {
    const { type, value } = tokens[index];
    const mayStartLabel =
      index === 0 ||
      WEEKDAYS.has(value) ||
      (value === 'day' && tokens[index - 1].type !== 'word') ||
      (tokens[index - 1].value === 'for' && DAY_NOUNS.has(value));
    const label = mayStartLabel && readDayLabel(tokens, index);
    if (label) return { ...label, startIndex: index };
    if (index > 0 && endsTitleWithDate(tokens, index)) {
      return { weekdays: [], keys: [], isDated: true, startIndex: index, endIndex: tokens.length };
    }
    if ((type === 'number' && tokens[index + 1]?.type !== 'open') || REFERRING_WORDS.has(value))
      return null;
  }
  return null;
}
