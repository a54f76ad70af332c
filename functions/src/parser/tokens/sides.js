import { createTerm, isNumber } from '../terms.js';
import { isOneOf } from '../wordSet.js';

const MAX_SIDE_TOKENS = 4;

const isLeft = ({ value }) => value === 'l' || value === 'left';
const isRight = ({ value }) => value === 'r' || value === 'right';
const isSide = (token) => isLeft(token) || isRight(token);

function isMirrored(token, otherToken) {
  if (!isSide(token)) return token.value === otherToken.value;
  return isLeft(token) ? isRight(otherToken) : isLeft(otherToken);
}

/** Tells whether `second` repeats `first` for the other side: "10 L" and "10 R". */
function repeatsForOtherSide(first, second) {
  if (first.length !== second.length || !first.some(isNumber)) return false;
  return first.every((token, index) => isMirrored(token, second[index]));
}

/** Rewrites "10L/10R" and "L 20 secs, R 20 secs" as one amount per side. */
export function mergeSides(tokens) {
  const sideIndex = tokens.findIndex(isSide);
  if (sideIndex < 0) return tokens;
  for (let length = 2; length <= MAX_SIDE_TOKENS; length += 1) {
    for (let start = Math.max(sideIndex - length + 1, 0); start <= sideIndex; start += 1) {
      const first = tokens.slice(start, start + length);
      const secondStart =
        start + length + (isOneOf(tokens[start + length], ', / & + and then') ? 1 : 0);
      const second = tokens.slice(secondStart, secondStart + length);
      if (!repeatsForOtherSide(first, second)) continue;
      const amount = first.filter((token) => !isSide(token) && !isOneOf(token, 'leg arm side'));
      const marker = createTerm('marker', 'perSide', second[0], second.at(-1));
      return [...tokens.slice(0, start), ...amount, marker, ...tokens.slice(secondStart + length)];
    }
  }
  return tokens;
}
