// Only the lines around it can show that one of these starts an item of a list.
const UNSPACED_NUMBER_PATTERN = /^(\s*)(\d\d?)\.(?=(?:\d ?[x×] ?\d+|\d\d|\d sets) ?[a-z ]{4})/i;
const BARE_NUMBER_PATTERN =
  /^(\s*)(?:ex ?)?(\d\d?)(?: [-–/] (?=\D|\d+ ?[x×])| (?=[a-z]{2}\D+\d)|(?<=0\d) (?=[a-z]))(?!min|sec|set|rep|round)/i;
const WEEKDAY_LETTER_PATTERN = /^\s*f:/i;

const LEADING_NUMBER_PATTERN = /^\s*(?:ex ?)?(\d\d?)[. ]/i;

// Blank lines and details may stand between two items.
const ITEM_DISTANCES = [1, 2, 3, 4, 5, 6];

function readLeadingNumber(source = '') {
  return Number(LEADING_NUMBER_PATTERN.exec(source)?.[1]);
}

/** Rewrites "2.4x15 rows" and "2 rows 4x15" as "2. …", and the "f:" after "e:", which is no Friday. */
export function clarifyListMarkers(sourceLines) {
  let previousNumber = 0;
  return sourceLines.map((source, index) => {
    if (WEEKDAY_LETTER_PATTERN.test(source)) {
      const followsLetter = ITEM_DISTANCES.some((distance) =>
        /^\s*e:/i.test(sourceLines[index - distance]),
      );
      return followsLetter ? source.replace(':', ')') : source;
    }
    const number = readLeadingNumber(source);
    const startsList =
      number === 1 &&
      ITEM_DISTANCES.some((distance) => readLeadingNumber(sourceLines[index + distance]) === 2);
    const continuesList = previousNumber > 0 && [1, 2].includes(number - previousNumber);
    if (!startsList && !continuesList) return source;
    // Only a number with a dot may skip one, since "5 dips 10kg" after "3 rows 4x8" counts reps.
    const isNext = startsList || number === previousNumber + 1;
    if (isNext) previousNumber = number;
    const spaced = source.replace(UNSPACED_NUMBER_PATTERN, '$1$2. ');
    return isNext ? spaced.replace(BARE_NUMBER_PATTERN, '$1$2. ') : spaced;
  });
}
