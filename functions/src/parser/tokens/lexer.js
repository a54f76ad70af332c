import moo from 'moo';

const LETTER = '[a-zß-öø-\\u1fff\\u3040-\\ud7ff]';

const lexer = moo.compile({
  space: { match: /\s+/, lineBreaks: true },
  link: /(?:https?:\/\/|www\.)[^\s)]+/,
  clock: /(?:\d\d?:[0-5]\d|\d\d?|(?<![a-wyz\d)])):[0-5]\d(?![\dkl]|\.\d)/,
  number: /\d+(?:\.\d+)?|(?<![\w.])\.\d+/,
  // "x" multiplies unless it begins a word, as in "X-band walk".
  times: /×|(?<=\d)x|x(?![a-z]|-[a-z])|x(?=max|amrap|fail)/,
  word: [
    // The "kg" of "60kgx5", but not the "bo" of "box3x5".
    /[a-z]+?(?<!ma|bo|he|tr|fle|ple|si|pro)(?=x ?\d)/,
    new RegExp(`${LETTER}+(?:'${LETTER}+)?`),
  ],
  at: '@',
  open: ['(', '[', '{'],
  close: [')', ']', '}'],
  symbol: ['%', '#', '°', '"', "''", "'", '&'],
  separator: [
    { match: /[-=]+>|→/, value: () => '>' },
    { match: /[-–—]+/, value: () => '-' },
    { match: /\.{2,}/, value: () => '…' },
    { match: /[^]/, lineBreaks: true },
  ],
});

/** Creates a term that covers the source text from `firstToken` to `lastToken`. */
export function createTerm(type, value, firstToken, lastToken = firstToken) {
  const { start, isSpaced } = firstToken;
  return { type, value, start, end: lastToken.end, isSpaced };
}

/** Splits a line into lower-case tokens, each with its offsets and whether a space precedes it. */
export function tokenize(text) {
  const tokens = [];
  let isSpaced = true;
  lexer.reset(text.toLowerCase());
  for (let token = lexer.next(); token; token = lexer.next()) {
    const { type, value, offset } = token;
    if (type !== 'space') {
      tokens.push({ type, value, start: offset, end: offset + token.text.length, isSpaced });
    }
    isSpaced = type === 'space';
  }
  return tokens;
}
