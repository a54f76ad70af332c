import { isWord } from '../terms.js';
import { UNITS } from '../tokens/units.js';
import { isOneOf } from '../wordSet.js';
import { readRanges } from './ordinals.js';

export const DAYS_PER_WEEK = 7;

function mapToWeekdays(spellingsByDay) {
  return new Map(
    spellingsByDay.flatMap((spellings, index) =>
      spellings.split(' ').map((word) => [word, index + 1]),
    ),
  );
}

export const WEEKDAYS = mapToWeekdays([
  "monday mondays monday's mon lunes montag lundi",
  "tuesday tuesdays tuesday's tue tues martes dienstag mardi",
  "wednesday wednesdays wednesday's wed weds wensday wendsday miércoles mittwoch mercredi",
  "thursday thursdays thursday's thu thur thurs jueves donnerstag jeudi",
  "friday fridays friday's fri viernes freitag vendredi",
  "saturday saturdays saturday's sat sábado samstag samedi",
  "sunday sundays sunday's sun domingo sonntag dimanche",
]);
const WEEKDAY_INITIALS = mapToWeekdays(['m mo', 't tu', 'w we', 'th r', 'f fr', 's sa', 'su']);
export const WEEKDAY_GROUPS = new Map(
  Object.entries({
    weekend: [6, 7],
    weekends: [6, 7],
    weekdays: [1, 2, 3, 4, 5],
    mwf: [1, 3, 5],
    tth: [2, 4],
  }),
);

function readWeekday(tokens, index) {
  const weekday = WEEKDAYS.get(tokens[index]?.value);
  return weekday && !isOneOf(tokens[index + 1], 'salutation salutations salute down')
    ? weekday
    : null;
}

function readWeekdayOrInitial(tokens, index) {
  return readWeekday(tokens, index) ?? WEEKDAY_INITIALS.get(tokens[index]?.value) ?? null;
}

function expandWeekdayRange({ first, last }) {
  const length = ((last - first + DAYS_PER_WEEK) % DAYS_PER_WEEK) + 1;
  return Array.from({ length }, (_, offset) => ((first - 1 + offset) % DAYS_PER_WEEK) + 1);
}

/** Initials are weekdays only as a list or as the label of a line: "M/W/F", "M - squat". */
function readInitials(tokens, index) {
  const list =
    (index === 0 || tokens[index - 1].type === 'open') &&
    readRanges(tokens, index, readWeekdayOrInitial);
  if (!list) return null;
  if (list.ranges[0].first < list.ranges[1]?.first) return list;
  const [link, ...rest] = tokens.slice(list.endIndex);
  const isLabel =
    (tokens.length === 1 && !isOneOf(tokens[0], 'r s')) ||
    link?.value === ':' ||
    (link?.value === '-' && rest[0]?.isSpaced);
  // Logging apps mark a warm-up set as "W: 60 kg x 5".
  const isSet = rest.length > 0 && !rest.some((token) => isWord(token) && !UNITS.has(token.value));
  return isLabel && !isSet ? list : null;
}

/** Reads "Monday", "Mon/Thu" or "Fri-Sun" at `index` as `{ weekdays, endIndex }`, or null. */
export function readWeekdays(tokens, index) {
  const group = WEEKDAY_GROUPS.get(tokens[index]?.value);
  if (group) return { weekdays: group, endIndex: index + 1 };
  const list = readRanges(tokens, index, readWeekday) ?? readInitials(tokens, index);
  if (!list) return null;
  const weekdays = new Set(list.ranges.flatMap(expandWeekdayRange));
  let { endIndex } = list;
  for (; readWeekday(tokens, endIndex); endIndex += 1) weekdays.add(readWeekday(tokens, endIndex));
  return { weekdays: [...weekdays], endIndex };
}
