import { createTerm } from './lexer.js';

const isLeft = ({ value }) => value === 'l' || value === 'left';
const isRight = ({ value }) => value === 'r' || value === 'right';
const isSide = (token) => isLeft(token) || isRight(token);
const isLink = (token) => /^([,/&+]|and|then)$/.test(token?.value);

/** Tells whether `second` repeats `first` for the other side: "10 L" and "10 R". */
function mirrors(first, second) {
  const isMirrored = (token, index) =>
    isSide(token)
      ? isSide(second[index]) && isLeft(token) !== isLeft(second[index])
      : token.value === second[index].value;
  return (
    first.length === second.length &&
    first.some(isSide) &&
    first.some(({ type }) => type === 'number') &&
    first.every(isMirrored)
  );
}

/** Rewrites "10L/10R" and "L 20 secs, R 20 secs" as one amount per side. */
export function mergeSides(tokens) {
  const sideIndex = tokens.findIndex(isSide);
  if (sideIndex < 0) return tokens;
  for (let length = 2; length <= 4; length += 1) {
    for (let start = Math.max(sideIndex - length + 1, 0); start <= sideIndex; start += 1) {
      const first = tokens.slice(start, start + length);
      const secondStart = start + length + (isLink(tokens[start + length]) ? 1 : 0);
      const second = tokens.slice(secondStart, secondStart + length);
      if (!mirrors(first, second)) continue;
      const amount = first.filter(
        (token) => !isSide(token) && !/^(leg|arm|side)$/.test(token.value),
      );
      const marker = createTerm('marker', 'perSide', second[0], second.at(-1));
      return [...tokens.slice(0, start), ...amount, marker, ...tokens.slice(secondStart + length)];
    }
  }
  return tokens;
}
