const CANONICAL_SPELLINGS = new Map(
  Object.entries({
    alt: 'alternating',
    alternate: 'alternating',
    banded: 'band',
    bb: 'barbell',
    bw: 'bodyweight',
    calve: 'calf',
    db: 'dumbbell',
    dl: 'deadlift',
    dumbell: 'dumbbell',
    ext: 'extension',
    flye: 'fly',
    ham: 'hamstring',
    hammy: 'hamstring',
    inc: 'incline',
    kb: 'kettlebell',
    laying: 'lying',
    legged: 'leg',
    mb: 'medicine ball',
    med: 'medicine',
    mtn: 'mountain',
    oh: 'overhead',
    ohp: 'overhead press',
    paused: 'pause',
    rdl: 'romanian deadlift',
    rev: 'reverse',
    sa: 'single arm',
    scap: 'scapular',
    sl: 'single leg',
    sq: 'squat',
    tri: 'tricep',
  }).map(([spelling, canonical]) => [spelling, canonical.split(' ')]),
);

const WORD_PATTERN = /[\p{L}\p{M}\p{N}]+(?:['’]\p{L}+)?|&/gu;
const PLAIN_WORD_PATTERN = /^[a-z0-9]*$/;
const LIMBS = new Set(['arm', 'leg']);

function toSingular(word) {
  if (word.length < 3 || !word.endsWith('s') || word.endsWith('ss') || word === 'ohs') return word;
  if (word.endsWith('ies')) return `${word.slice(0, -3)}y`;
  return /(ss|ch|sh|x)es$/.test(word) ? word.slice(0, -2) : word.slice(0, -1);
}

function foldWord(word) {
  const lowerCase = word === '&' ? 'and' : word.toLowerCase();
  if (PLAIN_WORD_PATTERN.test(lowerCase)) return lowerCase;
  return lowerCase
    .normalize('NFKD')
    .replace(/['’]|(?<=[a-z])\p{M}+/gu, '')
    .normalize('NFC');
}

/** Splits `text` into lower-case, singular, unabbreviated words with their offsets in `text`. */
export function locateWords(text) {
  const words = [];
  for (const match of text.matchAll(WORD_PATTERN)) {
    const singular = toSingular(foldWord(match[0]));
    for (const value of CANONICAL_SPELLINGS.get(singular) ?? [singular]) {
      const previous = words.at(-1);
      if (LIMBS.has(value) && ['1', 'one'].includes(previous?.value)) previous.value = 'single';
      words.push({ value, start: match.index, end: match.index + match[0].length });
    }
  }
  return words;
}

export function normalizeWords(text) {
  return locateWords(text).map((word) => word.value);
}
