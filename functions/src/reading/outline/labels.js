const WEEKDAY_PATTERNS = [
  'mon(?:day)?',
  'tue(?:s(?:day)?)?',
  'wed(?:s|nesday)?',
  'thu(?:r(?:s(?:day)?)?)?',
  'fri(?:day)?',
  'sat(?:urday)?',
  'sun(?:day)?(?! salut)',
].map((source) => new RegExp(`^${source}\\b`, 'i'));
export const NUMBER_WORDS = 'one two three four five six seven eight nine ten eleven twelve'.split(
  ' ',
);
const NUMBERED_DAY = new RegExp(
  `^(?:(?:training )?day|session|workout|training)(?: ?#?(\\d{1,2})| ([a-g]|${NUMBER_WORDS.join('|')}))\\b`,
  'i',
);
const WEEK_LABEL = new RegExp(
  `^(?:(?:weeks?|wks?\\.?|w) ?#?(\\d{1,2})|(\\d{1,2})(?:st|nd|rd|th) week|week (${NUMBER_WORDS.join('|')}))\\b`,
  'i',
);
const DELOAD_LABEL = /^deload(?: week)?$/i;
const PRESCRIPTION =
  /\d ?[x×*] ?(?:\d|amrap|max|fail)|\d ?(?:sets?|reps?|secs?|seconds|mins?|minutes|km)\b/i;

export function hasSetsByReps(text) {
  return /\d ?[x×] ?\d/i.test(text);
}

export function hasPrescription(text) {
  return PRESCRIPTION.test(text);
}

/** Returns the number that `pattern` captures from `text` as "2", "two" or "B", or null. */
function readLabelNumber(pattern, text) {
  const token = pattern.exec(text)?.findLast(Boolean).toLowerCase();
  if (!token) return null;
  if (/\d/.test(token)) return Number(token);
  return (token.length === 1 ? 'abcdefg' : NUMBER_WORDS).indexOf(token) + 1;
}

/** Returns the sort position of a day label ("Tue", "Day 2" and "Workout B" give 2), or null. */
export function getDayPosition(text) {
  const weekdayIndex = WEEKDAY_PATTERNS.findIndex((pattern) => pattern.test(text));
  if (weekdayIndex >= 0) return weekdayIndex + 1;
  return readLabelNumber(NUMBERED_DAY, text);
}

export function getWeekNumber(text) {
  return readLabelNumber(WEEK_LABEL, text);
}

export function isDayLabel(text) {
  return getDayPosition(text) !== null;
}

export function isWeekLabel(text) {
  return (WEEK_LABEL.test(text) && !hasPrescription(text)) || DELOAD_LABEL.test(text);
}

export function isScheduleLabel(text) {
  return isDayLabel(text) || isWeekLabel(text);
}

export function isRestLabel(text) {
  return /^(?:(?:full )?rest(?: day)?|(?:day )?off)$/i.test(text);
}
