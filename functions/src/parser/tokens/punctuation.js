import { createWordSet } from '../wordSet.js';
import { createTerm } from './lexer.js';

const MAX_BRACKETED_WORDS = 3;
const ABBREVIATIONS = createWordSet(`
  alt std lat ext inc incl dec decl ham tri bi db bb kb med rev ab st wt conv rom bulg mil sec secs min mins lb lbs ft ea w
`);

/** The dot of "Alt. DB curls" or "2 min. rest" ends no sentence. */
function isAbbreviationDot(token, index, tokens) {
  if (token.value !== '.' || token.isSpaced || !ABBREVIATIONS.has(tokens[index - 1]?.value))
    return false;
  const isUnit = tokens[index - 2]?.type === 'number';
  return (
    !isUnit || index <= 4 || /^(rest|hold|x|perSide|each|of|on|off)$/.test(tokens[index + 1]?.value)
  );
}

/** Returns the index that closes brackets in mid-name, as in "Ring (RTO) push ups", or -1. */
function findMidNameClose(tokens, index) {
  if (tokens[index].type !== 'open' || tokens[index - 1]?.type !== 'word') return -1;
  let closeIndex = index + 1;
  while (tokens[closeIndex]?.type === 'word' && closeIndex - index <= MAX_BRACKETED_WORDS)
    closeIndex += 1;
  const next = tokens[closeIndex + 1];
  const continuesName = next?.type === 'word' && !/^(for|with|at|to|and|or)$/.test(next.value);
  return tokens[closeIndex]?.type === 'close' && continuesName ? closeIndex : -1;
}

/** Absorbs the punctuation that stands inside a name, so that it does not split the name. */
export function absorbNamePunctuation(allTokens) {
  const tokens = allTokens.filter((token, index) => !isAbbreviationDot(token, index, allTokens));
  const terms = [];
  let followsNumber = false;
  for (let index = 0; index < tokens.length; index += 1) {
    const token = tokens[index];
    const joinsWords = tokens[index - 1]?.type === 'word' && tokens[index + 1]?.type === 'word';
    const closeIndex = followsNumber ? -1 : findMidNameClose(tokens, index);
    followsNumber ||= token.type === 'number';
    if (closeIndex >= 0) {
      terms.push(createTerm('word', 'brackets', token, tokens[closeIndex]));
      index = closeIndex;
    } else if (joinsWords && token.value === '/' && !(followsNumber && token.isSpaced)) {
      terms.push(createTerm('word', 'or', token));
    } else if (joinsWords && token.value === '+' && !followsNumber) {
      terms.push({ ...createTerm('word', 'and', token), isPairing: true });
    } else {
      terms.push(token);
    }
  }
  return terms;
}
