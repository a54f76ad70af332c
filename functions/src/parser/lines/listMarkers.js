// Only the lines around it can show that one of these starts an item of a list.
const UNSPACED_NUMBER_PATTERN = /^\s*(\d\d?)\.(?:\d ?[x×] ?\d+|\d\d|\d sets) ?[a-z ]{4}/i;
const WEEKDAY_LETTER_PATTERN = /^\s*f:/i;

// A blank line may stand between two items.
const NEIGHBOUR_OFFSETS = [-2, -1, 1, 2];

/** In a list, "2.4x15 rows" has no decimal, and the "f:" after "e:" is no Friday. */
export function clarifyListMarker(source, index, sourceLines) {
  const startsWithMarker = (offset, marker) =>
    sourceLines[index + offset]?.trimStart().toLowerCase().startsWith(marker);
  if (WEEKDAY_LETTER_PATTERN.test(source)) {
    const isInSequence = NEIGHBOUR_OFFSETS.some((offset) => startsWithMarker(offset, 'e:'));
    return isInSequence ? source.replace(':', ')') : source;
  }
  const number = Number(UNSPACED_NUMBER_PATTERN.exec(source)?.[1]);
  const isInSequence =
    number > 0 &&
    NEIGHBOUR_OFFSETS.some((offset) => startsWithMarker(offset, `${number + Math.sign(offset)}.`));
  return isInSequence ? source.replace('.', '. ') : source;
}
