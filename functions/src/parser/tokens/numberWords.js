import { createTerm } from './lexer.js';
import { UNITS } from './units.js';

const SMALL_NUMBERS = `one two three four five six seven eight nine ten eleven twelve thirteen
  fourteen fifteen sixteen seventeen eighteen nineteen`.split(/\s+/);
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety hundred'.split(' ');

export const NUMBER_WORDS = new Map([
  ...SMALL_NUMBERS.map((word, index) => [word, index + 1]),
  ...TENS.map((word, index) => [word, (index + 2) * 10]),
]);

function readSpelledNumber(tokens, startIndex) {
  let total = NUMBER_WORDS.get(tokens[startIndex].value);
  let lastIndex = startIndex;
  for (;;) {
    const skipCount = total % 100 === 0 && tokens[lastIndex + 1]?.value === 'and' ? 2 : 1;
    const next = NUMBER_WORDS.get(tokens[lastIndex + skipCount]?.value);
    if (next === 100 && total < 10) total *= 100;
    else if (total % 100 === 0 && next < 100) total += next;
    else if (total >= 20 && total % 10 === 0 && next < 10) total += next;
    else return { amount: total, lastIndex };
    lastIndex += skipCount;
  }
}

/** "One" and "a" count only beside a unit or a multiplier: "one set", but not "last one". */
function readNumberWord(tokens, index) {
  const { value } = tokens[index];
  const next = tokens[index + 1]?.value;
  if (value === 'half') {
    const lastIndex = next === 'a' || next === 'an' ? index + 1 : index;
    return UNITS.get(tokens[lastIndex + 1]?.value)?.factor > 1 ? { amount: 0.5, lastIndex } : null;
  }
  if (value === 'a' || value === 'an') {
    return UNITS.get(next)?.factor > 1 ? { amount: 1, lastIndex: index } : null;
  }
  if (
    !NUMBER_WORDS.has(value) ||
    (value === 'two' && /^(hand|arm|leg|db|dumbbell|kb|kettlebell)/.test(next))
  )
    return null;
  if (/^(first|last|other|next)$/.test(tokens[index - 1]?.value)) return null;
  const isCounted = UNITS.has(next) || ['hundred', 'x', 'by'].includes(next);
  if (value === 'one' && !isCounted && tokens[index - 1]?.type !== 'times') return null;
  return readSpelledNumber(tokens, index);
}

/** Replaces spelled-out numbers with number tokens. */
export function convertNumberWords(tokens) {
  const converted = [];
  for (let index = 0; index < tokens.length; index += 1) {
    const token = tokens[index];
    const match = token.type === 'word' ? readNumberWord(tokens, index) : null;
    if (match) {
      converted.push(createTerm('number', String(match.amount), token, tokens[match.lastIndex]));
      index = match.lastIndex;
    } else if (token.value === 'twice') {
      converted.push(createTerm('number', '2', token), createTerm('word', 'times', token));
    } else {
      converted.push(token);
    }
  }
  return converted;
}
