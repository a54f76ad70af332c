import { RANGES } from '@chalkpost/domain/limits';
import { isWord } from '../terms.js';
import { hasAnyOf, isOneOf } from '../wordSet.js';

const MAX_LEAD_IN_TOKENS = 5;
const REFERRING_WORDS = 'after before until every next last no not if then';

function isDeloadWord({ value }, index, tokens) {
  if (value === 'de') return tokens[index + 2]?.value === 'load';
  return (
    isOneOf(tokens[index], 'deload deloading') ||
    (value === 'week' && isOneOf(tokens[index - 1], 'recovery light unload backoff down')) ||
    (value === 'back' &&
      hasAnyOf(tokens.slice(index, index + 3), 'off') &&
      tokens.slice(index).findLast(isWord).value === 'week')
  );
}

/** "At 50%" and "40% lighter" give a factor; a percentage of volume or of a max does not. */
function readFactor(tokens) {
  const percent = Number(tokens[tokens.findIndex(({ value }) => value === '%') - 1]?.value);
  const factor = (hasAnyOf(tokens, 'by less lighter off minus') ? 100 - percent : percent) / 100;
  const isInRange = factor >= RANGES.deloadFactor.min && factor <= RANGES.deloadFactor.max;
  return isInRange && !hasAnyOf(tokens, 'x volume sets rm') ? factor : null;
}

/** Reads "deload" as `{ index, factor }`, where `factor` is null unless written, or returns null. */
export function readDeload(tokens) {
  const index = tokens.findIndex(isDeloadWord);
  if (index < 0 || hasAnyOf(tokens.slice(0, index), REFERRING_WORDS)) return null;
  return { index, factor: readFactor(tokens) };
}

/** Tells whether a line without a week number announces a deload: "Deload week!". */
export function announcesDeload(tokens) {
  const deload = readDeload(tokens);
  if (!deload || deload.index > MAX_LEAD_IN_TOKENS) return false;
  if (hasAnyOf(tokens, 'every next if when after weeks')) return false;
  const isAlone = tokens.filter(isWord).length === 1 && !hasAnyOf(tokens, 'x');
  return isAlone || hasAnyOf(tokens.slice(0, deload.index + 4), 'week wk');
}
