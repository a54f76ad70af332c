import {
  EMOJI_WORDS,
  PROTECTED_WORDS,
  SPELLINGS,
  TYPO_TOLERANT_WORDS,
} from '../vocabulary/spellings.js';

// The same edit to a shorter word too often gives another real word.
const MIN_WORD_LENGTHS = { deletion: 5, insertion: 5, substitution: 9 };
const MAX_TYPO_LENGTH = 15;
const WILDCARD = '_';

// "Ill need" lacks an apostrophe, whereas "been ill" does not.
const FUTURE_CONTRACTION =
  /\bi['’]ll\b|(?<!\b(?:been|am|i['’]?m|is|was|feel|feeling|still|too|really|bit) )\bill(?= (?:need|be|have|do|try|get|go|see|let|make|give|take|send|come|start|miss|just|probably|pay|bring|keep|check|text|call|only|never|use)\b)/g;

// Without its apostrophe, "shoulder's sore" would name both shoulders.
const BODY_PART_CONTRACTION =
  /\b(knee|shoulder|elbow|wrist|ankle|hip|back|neck|groin|foot|heel|chest|heart|ticker|head|arm|leg|calf|face|vision|sight|eyesight|speech|breathing|throat|tongue|jaw|mouth|pulse|hand|pee|wee|urine|bicep|hamstring)['’]s\b/g;

/** Returns the misspellings of `word` that are one edit away. `WILDCARD` stands for any letter. */
function listTypos(word) {
  const typos = [];
  for (let index = 1; index < word.length; index += 1) {
    const [prefix, letter, suffix] = [word.slice(0, index), word[index], word.slice(index + 1)];
    typos.push(prefix + letter + letter + suffix);
    typos.push(prefix + suffix.slice(0, 1) + letter + suffix.slice(1));
    // "Inhaler" without its last letter is another word, whereas "breathin" is not.
    const isDeletable =
      word.length >= MIN_WORD_LENGTHS.deletion && (suffix !== '' || letter === 'g');
    if (isDeletable) typos.push(prefix + suffix);
    if (word.length >= MIN_WORD_LENGTHS.insertion) typos.push(prefix + WILDCARD + letter + suffix);
    if (word.length >= MIN_WORD_LENGTHS.substitution) typos.push(prefix + WILDCARD + suffix);
  }
  return typos;
}

const STANDARD_FORMS = new Map([
  ...TYPO_TOLERANT_WORDS.flatMap((word) => listTypos(word).map((typo) => [typo, word])),
  ...Object.entries(SPELLINGS).flatMap(([word, forms]) =>
    forms.split(' ').map((form) => [form, word]),
  ),
  ...[...TYPO_TOLERANT_WORDS, ...PROTECTED_WORDS].map((word) => [word, word]),
]);

function standardizeWord(word) {
  if (STANDARD_FORMS.has(word)) return STANDARD_FORMS.get(word);
  if (word.length <= MIN_WORD_LENGTHS.insertion || word.length > MAX_TYPO_LENGTH) return word;
  for (let index = 1; index < word.length - 1; index += 1) {
    const pattern = word.slice(0, index) + WILDCARD + word.slice(index + 1);
    if (STANDARD_FORMS.has(pattern)) return STANDARD_FORMS.get(pattern);
  }
  return word;
}

function replaceEmoji(text) {
  return EMOJI_WORDS.reduce((result, [emoji, word]) => result.replace(emoji, ` ${word} `), text);
}

/**
 * Returns `text` as lower-case tokens separated by single spaces, without apostrophes and with
 * slang and typos in their standard form. Punctuation is reduced to the tokens `.`, `,` and `?`.
 */
export function normalizeText(text) {
  const plainText = replaceEmoji(text.toLowerCase())
    .replace(FUTURE_CONTRACTION, 'i will')
    .replace(/\bod['’]d\b/g, 'overdosed')
    .replace(BODY_PART_CONTRACTION, '$1 is')
    .replace(/['’‘`]/g, '')
    .replace(/\bcan not\b/g, 'cant')
    .replace(/\b(do|does|did|have|has|could) not\b/g, '$1nt')
    .replace(/(\d)(kgs?|lbs?|g|cm|[ap]m|mins?|secs?|bpm)\b/g, '$1 $2')
    .replace(/[&+]/g, ' and ')
    .replace(/([a-z])\1{2,}/g, '$1$1')
    .replace(/[!;\n…]| [-–—] |\p{Extended_Pictographic}/gu, ' . ');
  const tokens = plainText.match(/(?:\d[.:](?=\d)|[\p{L}\d])+|[.,?]/gu) ?? [];
  return tokens.map(standardizeWord).join(' ');
}
