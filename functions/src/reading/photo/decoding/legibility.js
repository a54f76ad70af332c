import { getSum } from '../statistics.js';

/** Rings and bars read the same upside down, and also match gym equipment. */
const SYMMETRIC_CHARACTER = /[o0il1]/i;
const DISTINCTIVE_CHARACTER = /(?![o0il1])[a-z\d]/i;

/** Unlike "6", "8", "x" or "u", none of these is the exact image of a flipped character. */
const ORIENTED_LETTER = /[acefgjkrt]/i;

const MIN_CONCLUSIVE_CHARACTER_COUNT = 7;
const MIN_ORIENTED_LETTER_COUNT = 2.5;

/** Upside-down words also read as letters, but with a certain share of at most about 0.7. */
const MIN_UPRIGHT_CERTAIN_SHARE = 0.87;

/** Counts the characters that match `pattern`. `certain` discounts the doubtful ones steeply. */
function countCharacters(frames, pattern) {
  const probabilities = frames
    .flatMap((frame) => [...frame])
    .filter(([character]) => pattern.test(character))
    .map(([, probability]) => probability);
  return {
    expected: getSum(probabilities),
    certain: getSum(probabilities.map((probability) => probability ** 4)),
  };
}

/**
 * Returns the `characterCount` of legible letters and digits in `frames`. `isConclusive` means that
 * the line would read no better if flipped.
 */
export function measureLegibility(frames) {
  const { expected, certain } = countCharacters(frames, DISTINCTIVE_CHARACTER);
  const isUpright =
    certain >= Math.max(MIN_CONCLUSIVE_CHARACTER_COUNT, MIN_UPRIGHT_CERTAIN_SHARE * expected) &&
    countCharacters(frames, ORIENTED_LETTER).certain >= MIN_ORIENTED_LETTER_COUNT;
  const isSymmetric =
    expected < 1 &&
    countCharacters(frames, SYMMETRIC_CHARACTER).expected >= MIN_CONCLUSIVE_CHARACTER_COUNT;
  return { characterCount: certain, isConclusive: isUpright || isSymmetric };
}
