/**
 * Builds CTC frames with a blank between characters. A string part is read with certainty, and an
 * object part is one character with the given probabilities.
 */
export function createFrames(...parts) {
  return parts
    .flatMap((part) =>
      typeof part === 'string' ? [...part].map((character) => ({ [character]: 1 })) : part,
    )
    .flatMap((probabilities) => [new Map(Object.entries(probabilities)), new Map([['', 1]])]);
}
