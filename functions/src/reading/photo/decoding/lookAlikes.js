/** Share of a character's probability that each of its look-alikes also receives. */
const TWIN_SHARE = 0.3;
const RESEMBLANCE_SHARE = 0.03;

/** The recognizer reports a blank for unfamiliar handwriting, so faint characters are boosted. */
const SOFTENING_EXPONENT = 0.8;

// Each table maps what the recognizer reports to what the writer may have meant. A digit is
// never a twin of a letter, because losing a digit does more harm than misspelling a word.
// prettier-ignore
const TWINS = {
  o: '0', O: '0', l: '1i', I: '1l', '|': '1l', '(': '1', '\\': '1', s: '5', S: '5', z: '2', Z: '2',
  q: '9g', g: '9', b: '6', '*': 'x', $: 's5',
};
// prettier-ignore
const RESEMBLANCES = {
  i: '1l', '!': '1l', '/': '1l', '(': 'lc', ')': '1', '[': '1l', ']': '1', t: '1lx', T: '7',
  B: '8', G: '6', D: '0o', Q: '0@', A: '4', H: '4', y: '4xg', Y: '4x', '+': 'tx47', '&': '8',
  '%': '8', '?': '27', a: '@ou9', e: '@cu', c: 'e6', C: '@06', k: 'x', K: 'x', h: 'k', r: 'x',
  '<': 'x', v: 'ur', V: 'u', u: 'an6', U: '06', n: 'u', o: 'a', l: 't', L: '16c', s: 'g', 
  0: 'o', 1: 'li/', 2: 'z', 3: 'g', 5: 'sg', 6: 'bg', 8: 'bg', 9: 'gq', ',': '.', ';': ':',
  '-': '.', '.': '-',
};

/** Lower-cases `frames` and adds look-alikes, so that context decides between "1OO" and "100". */
export function addLookAlikes(frames) {
  return frames.map((frame) => {
    const expanded = new Map();
    const add = (character, probability) =>
      expanded.set(character, (expanded.get(character) ?? 0) + probability);
    for (const [character, rawProbability] of frame) {
      const probability = character.trim() ? rawProbability ** SOFTENING_EXPONENT : rawProbability;
      add(character.toLowerCase(), probability);
      for (const twin of TWINS[character] ?? '') add(twin, probability * TWIN_SHARE);
      for (const other of RESEMBLANCES[character] ?? '')
        add(other, probability * RESEMBLANCE_SHARE);
    }
    return expanded;
  });
}
