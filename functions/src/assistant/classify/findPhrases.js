import { stemmer } from 'stemmer';
import { FILLER_WORDS } from '../vocabulary/grammar.js';
import { WORD_CLASSES } from '../vocabulary/index.js';

const MAX_PHRASE_LENGTH = 10;
const FILLERS = new Set(FILLER_WORDS);

/** A node of the phrase trie. `depth` counts words, and `classes` is empty unless a phrase ends. */
function createNode(depth) {
  return { depth, childrenByWord: null, childrenByStem: null, classes: [] };
}

function addChild(children, key, depth) {
  if (!children.has(key)) children.set(key, createNode(depth));
  return children.get(key);
}

/** Extends the trie from each of `nodes` by a word, `stem*` or `<class>`. Returns the end nodes. */
function addTerm(nodes, term) {
  if (term.startsWith('<')) return addClass(nodes, term.slice(1, -1));
  if (term.endsWith('*')) {
    const stem = stemmer(term.slice(0, -1));
    return nodes.map((node) => addChild((node.childrenByStem ??= new Map()), stem, node.depth + 1));
  }
  return nodes.map((node) => addChild((node.childrenByWord ??= new Map()), term, node.depth + 1));
}

function addPhrase(nodes, phrase) {
  return phrase
    .split(' ')
    .reduce((ends, terms) => terms.split('/').flatMap((term) => addTerm(ends, term)), nodes);
}

function addClass(nodes, className) {
  return WORD_CLASSES[className].split(/,\s*/).flatMap((phrase) => addPhrase(nodes, phrase));
}

const ROOT = createNode(0);
for (const className of Object.keys(WORD_CLASSES)) {
  for (const node of new Set(addClass([ROOT], className))) node.classes.push(className);
}

function listChildren(nodes, word, stem) {
  const children = [];
  for (const { childrenByWord, childrenByStem } of nodes) {
    if (childrenByWord?.has(word)) children.push(childrenByWord.get(word));
    if (childrenByStem?.has(stem)) children.push(childrenByStem.get(stem));
  }
  return children;
}

/** Returns each phrase that begins at the word index `start`, the shortest first. */
function listMatchesAt(words, stems, start) {
  const limit = Math.min(words.length, start + MAX_PHRASE_LENGTH);
  const matches = [];
  let nodes = [ROOT];
  for (let index = start; index < limit && nodes.length > 0; index += 1) {
    const children = listChildren(nodes, words[index], stems[index]);
    const phraseEnds = children.filter(({ classes }) => classes.length > 0);
    if (phraseEnds.length > 0) {
      matches.push({
        start,
        end: index + 1,
        classes: [].concat(...phraseEnds.map(({ classes }) => classes)),
        isVerbatim: phraseEnds.some(({ depth }) => depth === index + 1 - start),
      });
    }
    nodes = index > start && FILLERS.has(words[index]) ? [...children, ...nodes] : children;
  }
  return matches;
}

/**
 * Returns `{ start, end, classes }` for each vocabulary phrase in `words`, in order. `end` is
 * exclusive. A phrase hides those inside it, so "chest day" does not also yield "chest". One that
 * matched only by skipping filler words hides nothing, so "chest all day" does.
 */
export function findPhrases(words, stems) {
  const phrases = [];
  let hiddenEnd = 0;
  for (let start = 0; start < words.length; start += 1) {
    for (const match of listMatchesAt(words, stems, start).reverse()) {
      if (match.end <= hiddenEnd) break;
      phrases.push(match);
      if (match.isVerbatim) hiddenEnd = match.end;
    }
  }
  return phrases;
}
