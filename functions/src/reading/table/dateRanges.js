// In English, German, Spanish, French and Italian.
const MONTHS =
  'jan|ene|gen f[eé][bv] m[aä]r|mrz a[pbv]r ma[yig] jui?n|giu jui?l|lug aug|ago|aoû sep o[ckt]t nov d[eéi][cz]'.split(
    ' ',
  );
const MONTH = `(?<month>${MONTHS.join('|')})[a-z]*\\.?`;
const YEAR = '(?:[- ,]+(?<year>\\d{4}|\\d{2}))?';
const DATE_PATTERNS = [
  `(?:[a-z]{3} )?(?<day>\\d{1,2})[-. ]+${MONTH}${YEAR}`,
  `${MONTH}[- ](?<day>\\d{1,2})${YEAR}`,
  '(?<year>\\d{4})-(?<month>\\d{2})-(?<day>\\d{2})(?:[ T]00:00:00)?',
  '(?<day>\\d{1,2})[/.](?<month>\\d{1,2})[/.](?<year>\\d{4})',
].map((source) => new RegExp(`^${source}$`, 'i'));

// A spreadsheet gives a typed "8-12" the current year, and reads "12-10-8" as a date in 2008.
const MAX_TYPED_YEAR = 15;

/** Undoes a spreadsheet's conversion of "8-12" to a date. Returns `{ text, warning }`. */
export function restoreRangeFromDate(cell) {
  const groups = DATE_PATTERNS.map((pattern) => pattern.exec(cell)).find(Boolean)?.groups;
  if (!groups) return { text: cell };
  const month =
    Number(groups.month) ||
    MONTHS.findIndex((name) => new RegExp(name, 'i').test(groups.month)) + 1;
  const [low, high] = [month, Number(groups.day)].sort((a, b) => a - b);
  const shortYear = Number(groups.year) % 100;
  if (!(shortYear <= MAX_TYPED_YEAR)) return { text: `${low}-${high}` };
  const numbers = shortYear > high ? [low, high, shortYear] : [high, low, shortYear];
  return {
    text: numbers.join('/'),
    warning: `The spreadsheet turned a cell into the date ${cell}. Check the numbers.`,
  };
}
