const WEEKDAY_PATTERNS = [
  'mon(?:day)?',
  'tue(?:s(?:day)?)?',
  'wed(?:s|nesday)?',
  'thu(?:r(?:s(?:day)?)?)?',
  'fri(?:day)?',
  'sat(?:urday)?',
  'sun(?:day)?(?! salut)',
].map((source) => new RegExp(`^${source}\\b`, 'i'));
const NUMBERED_DAY = /^(?:(?:training )?day|session|workout|training)(?: ?#?(\d{1,2})| ([a-g]))\b/i;
const WEEK_LABEL = /^(?:weeks?|wks?\.?|w) ?#?(\d{1,2})\b/i;
const DELOAD_LABEL = /^deload(?: week)?$/i;
const PRESCRIPTION =
  /\d ?[x×*] ?(?:\d|amrap|max|fail)|\d ?(?:sets?|reps?|secs?|seconds|mins?|minutes|km)\b/i;

export function hasSetsByReps(text) {
  return /\d ?[x×] ?\d/i.test(text);
}

export function hasPrescription(text) {
  return PRESCRIPTION.test(text);
}

/** Returns the sort position of a day label ("Tue", "Day 2" and "Workout B" give 2), or null. */
export function getDayPosition(text) {
  const weekdayIndex = WEEKDAY_PATTERNS.findIndex((pattern) => pattern.test(text));
  if (weekdayIndex >= 0) return weekdayIndex + 1;
  const [match, number, letter] = NUMBERED_DAY.exec(text) ?? [];
  if (!match) return null;
  return number ? Number(number) : 'abcdefg'.indexOf(letter.toLowerCase()) + 1;
}

export function getWeekNumber(text) {
  const match = WEEK_LABEL.exec(text);
  return match ? Number(match[1]) : null;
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
