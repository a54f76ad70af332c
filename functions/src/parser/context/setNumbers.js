import { isTimes } from '../terms.js';
import { isValue } from '../values.js';
import { givesOnlyRest } from './valueFacts.js';

/** Returns how many of the first `terms` say that the line is set `setNumber`, or 0. */
function measureSetNumber(terms, setNumber) {
  const hasLabel = terms[0].value === 'set';
  const [number, ...following] = terms.slice(hasLabel ? 1 : 0);
  if (number?.amount?.max !== setNumber || number.unit || number.label) return 0;
  // Without the word "set", "2 x 8" is two sets.
  const hasSign = isTimes(following[0]);
  if (!following.some(isValue) || (hasSign && !hasLabel)) return 0;
  return terms.length - following.length + (hasSign ? 1 : 0);
}

/** Drops the numbers from lines of sets that count 1, 2, 3: "1 100kg x 5" or "Set 1 x 8". */
export function dropSetNumbers(statements) {
  for (const exercise of statements.filter(({ parts }) => parts?.length > 2)) {
    const parts = exercise.parts.slice(1).filter(({ terms }) => !givesOnlyRest(terms));
    const lengths = parts.map(({ terms }, index) => measureSetNumber(terms, index + 1));
    if (parts.length < 2 || lengths.includes(0)) continue;
    parts.forEach((part, index) => {
      part.terms = part.terms.slice(lengths[index]);
    });
  }
  return statements;
}
