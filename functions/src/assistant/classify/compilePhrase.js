import { TERMS } from '../vocabulary/terms.js';

// A gap ends at punctuation, a contrast or a negation, so "chest doesnt hurt" is not "chest ~ hurt".
const WORD_GAP = '(?:(?!(?:<negator>|hasnt(?! stopped)|but|fine) )[^ .,?]+ ){0,4}';

function expandTerms(source) {
  return source.replace(/<([a-z]+)>/g, (_, name) => `(?:${expandTerms(TERMS[name])})`);
}

/**
 * Compiles a vocabulary phrase to a RegExp that matches whole words of normalized text.
 * `phrase` is regular expression source with two additions: `<name>` is a word class from `TERMS`,
 * and each `~` between spaces is a gap of up to four words.
 */
export function compilePhrase(phrase, flags = '') {
  const source = expandTerms(phrase).replace(
    / ((?:~ )+)/g,
    (_, gaps) => ` ${WORD_GAP.repeat(gaps.length / 2)}`,
  );
  return new RegExp(`(?<![^ ])(?:${expandTerms(source)})(?![^ ])`, flags);
}
