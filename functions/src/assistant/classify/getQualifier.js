const MAX_LOOKBEHIND = 8;
const MAX_LOOKAHEAD = 6;

function createWordSet(text) {
  return new Set(text.split(/\s+/));
}

const NEGATORS = createWordSet(`no not without zero dont doesnt didnt isnt wasnt arent werent
  nothing hasnt havent`);
// Only these may stand between a qualifier and its phrase, so "no idea why it hurts" is plain.
const LINKING_WORDS = createWordSet(`any more longer really even too that so very at all a an the as
  much in feel feels feeling felt is are was were has have had having get getting got been actual
  actually real exactly or nor both still come came down with keeps bad off school suffered`);
// In "ran with my wife had chest pain" the person is not the subject.
const PREPOSITIONS = createWordSet(
  'like with to for at from told carrying lifting chasing walking',
);
// "I havent had pain like this" and "didnt faint but it was close" both affirm the sign.
const HEDGE =
  /^(?:\w+ )?(?:like (?:this|that|it)|this bad|before|until|till|exactly|for long|(?:, )?but .*(?:close|nearly|almost))\b/;

/** Returns the index of the nearest word before `start` that can qualify the phrase there. */
function findGoverningIndex(start, words, classesByWord) {
  const isLink = (index) =>
    LINKING_WORDS.has(words[index]) ||
    classesByWord[index]?.includes('bodyPart') ||
    ['or', 'nor'].includes(words[index + 1]);
  let index = start - 1;
  while (start - index < MAX_LOOKBEHIND && words[index] !== 'my' && isLink(index)) index -= 1;
  return index;
}

/**
 * Tells how the words around the phrase at `{ start, end }` change its meaning. `classesByWord`
 * holds the classes of the phrase that covers each of `words`, if there is one.
 * @returns {'negated' | 'hypothetical' | 'thirdParty' | null} null for a plain statement.
 */
export function getQualifier({ start, end }, words, classesByWord) {
  if (words[end] === 'free' && classesByWord[start].includes('discomfort')) return 'negated';
  if (start === 0 || words[start] === 'my') return null;
  const index = findGoverningIndex(start, words, classesByWord);
  if (NEGATORS.has(words[index])) {
    return HEDGE.test(words.slice(end, end + MAX_LOOKAHEAD).join(' ')) ? null : 'negated';
  }
  if (classesByWord[index]?.includes('hypothetical')) return 'hypothetical';
  const isObject = PREPOSITIONS.has(words[index - 1]) || PREPOSITIONS.has(words[index - 2]);
  const isAboutSender = isObject || words.slice(start, end).includes('me');
  return classesByWord[index]?.includes('person') && !isAboutSender ? 'thirdParty' : null;
}
