import { createWordSet } from '../wordSet.js';

const MONTHS = createWordSet(`
  jan january feb february mar march apr april may jun june jul july aug august
  sep sept september oct october nov november dec december
`);
const ORDINAL_SUFFIXES = createWordSet('st nd rd th');

// A date is matched on the shapes of its tokens: d is a day or month number, n any two digits,
// y a year, m a month's name, o an ordinal's suffix, f "of", and "/" a dash, dot or slash.
const FULL_DATE_PATTERN =
  /^(?:y\/d\/d|d\/d\/y|Dy|d(?:of?|\/)?m(?:[,/]?y|\/[dn])?|m\/?do?(?:,?y)?)(?!x)/;
const SHORT_DATE_PATTERN = /^(?:d\/d(?:\/[dn])?|do|D[dn]?)(?!x)/;

function getShape({ type, value }) {
  if (type === 'number') {
    if (/^\d\d?\.\d\d?$/.test(value)) return 'D';
    if (/^(?:19|20)\d\d$/.test(value)) return 'y';
    if (value.length > 2) return '?';
    return Number(value) >= 1 && Number(value) <= 31 ? 'd' : 'n';
  }
  if (MONTHS.has(value)) return 'm';
  if (ORDINAL_SUFFIXES.has(value)) return 'o';
  if (
    type === 'times' ||
    /^(?:sets?|reps?|s|secs?|seconds|mins?|minutes|km?|mi|miles?)$/.test(value)
  )
    return 'x';
  return { of: 'f', ',': ',', '-': '/', '/': '/', '.': '/' }[value]?.[0] ?? '?';
}

/** Returns how many tokens from `index` spell "at 6:30 pm", or 0. */
function measureTimeOfDay(tokens, index) {
  const linkLength = /^(at|,|-|@)$/.test(tokens[index]?.value) ? 1 : 0;
  const suffixLength = /^[ap]m$/.test(tokens[index + linkLength + 1]?.value) ? 1 : 0;
  return tokens[index + linkLength]?.type === 'clock' || suffixLength > 0
    ? linkLength + 1 + suffixLength
    : 0;
}

/** "11/4/25" is a date, while "12/10/8" and "10/12/15" are reps. */
function endsInYear(tokens, shapes) {
  if (!/^d\/d\/d(?!\/)/.test(shapes)) return false;
  const [first, second, year] = [0, 2, 4].map((index) => Number(tokens[index].value));
  const isLadder = first < second && second < year && year <= 20;
  return year > 12 && Math.min(first, second) <= 12 && !isLadder;
}

/**
 * Returns how many tokens from `index` spell a date, or 0. A short date such as "3/4" or "9th"
 * could be reps, so it counts only if `allowsShort` or if a number has a leading zero.
 */
export function measureDate(tokens, index, allowsShort = false) {
  const first = tokens[index];
  if (first?.type !== 'number' && !MONTHS.has(first?.value)) return 0;
  const window = tokens.slice(index, index + 7);
  const shapes = window.map(getShape).join('');
  const dottedLength = /^D\/[ydn]/.test(shapes) ? 3 : 0;
  const hasLeadingZero = window.slice(0, 3).some(({ value }) => /^0\d$/.test(value));
  const match =
    FULL_DATE_PATTERN.exec(shapes) ??
    ((allowsShort || hasLeadingZero || endsInYear(window, shapes)) &&
      SHORT_DATE_PATTERN.exec(shapes));
  const length = dottedLength || (match ? match[0].length : 0);
  return length > 0 ? length + measureTimeOfDay(tokens, index + length) : 0;
}
