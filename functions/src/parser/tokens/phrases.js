import { createTerm } from './lexer.js';
import { PHRASE_BOOK } from './phraseBook.js';
import { UNITS } from './units.js';

function buildPhraseTrie() {
  const root = { children: new Map() };
  for (const [type, value, spellings] of PHRASE_BOOK) {
    for (const spelling of spellings) {
      let node = root;
      for (const tokenValue of spelling.split(' ')) {
        if (!node.children.has(tokenValue)) node.children.set(tokenValue, { children: new Map() });
        node = node.children.get(tokenValue);
      }
      node.phrase = { type, value };
    }
  }
  return root;
}

const PHRASE_TRIE = buildPhraseTrie();

function matchLongestPhrase(tokens, startIndex) {
  let match = null;
  let node = PHRASE_TRIE;
  for (let index = startIndex; index < tokens.length; index += 1) {
    node = node.children.get(tokens[index].value);
    if (!node) break;
    if (node.phrase) match = { phrase: node.phrase, lastIndex: index };
  }
  return match;
}

function isHyphen(token, index, tokens) {
  if (token.value !== '-' || token.isSpaced) return false;
  const next = tokens[index + 1];
  return tokens[index - 1]?.type === 'word' && next?.type === 'word' && !next.isSpaced;
}

/** Drops the hyphens between words, and marks those words as parts of a compound. */
function dropHyphens(tokens) {
  return tokens.filter((token, index) => {
    if (!isHyphen(token, index, tokens)) return true;
    tokens[index - 1].isCompound = true;
    tokens[index + 1].isCompound = true;
    return false;
  });
}

/** Merges each phrase of the phrase book into one term, whatever its hyphens. */
export function mergePhrases(allTokens) {
  const tokens = dropHyphens(allTokens);
  const terms = [];
  for (let index = 0; index < tokens.length; index += 1) {
    const match = matchLongestPhrase(tokens, index);
    // The slash of "3x8 / leg press" separates exercises; that of "3x8/leg" does not.
    const followsName = tokens[index - 1]?.type === 'word' && !UNITS.has(tokens[index - 1].value);
    const startsNextName =
      match &&
      tokens[index].value === '/' &&
      (tokens[index].isSpaced || followsName) &&
      tokens[match.lastIndex + 1]?.type === 'word';
    if (match && !startsNextName) {
      const { type, value } = match.phrase;
      terms.push(createTerm(type, value, tokens[index], tokens[match.lastIndex]));
      index = match.lastIndex;
    } else {
      terms.push(tokens[index]);
    }
  }
  return terms;
}
