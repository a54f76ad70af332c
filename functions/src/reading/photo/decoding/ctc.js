// Connectionist temporal classification. A frame maps characters to probabilities, with '' for the
// blank. A text is read by dropping repeats and then blanks, so many paths give the same text.
import { splitBefore } from '../../arrays.js';
import { findMaximum } from '../statistics.js';

const BEAM_WIDTH = 32;

/** A path is pruned once it is this much less likely than the best one. */
const MIN_RELATIVE_PROBABILITY = 0.0003;

/** Lets a view that missed a character count against a text without vetoing it. */
const FLOOR_PROBABILITY = 0.00001;

/** The recognizer often omits spaces, above all between numbers, so one may be assumed. */
function getOmittedSpaceProbability(nextCharacter) {
  return nextCharacter >= 'a' && nextCharacter <= 'z' ? 0.03 : 0.1;
}

/** Returns the characters of the likeliest path, each as `[character, peakProbability]`. */
export function listLikeliestCharacters(frames) {
  const findLikeliest = (entries) =>
    findMaximum(entries, ([, probability]) => probability) ?? ['', 0];
  const path = frames.map((frame) => findLikeliest([...frame]));
  return splitBefore(path, ([character], index) => character !== path[index - 1][0])
    .map(findLikeliest)
    .filter(([character]) => character);
}

/** Returns the text of the likeliest path, with no language model. */
export function decodeGreedily(frames) {
  return listLikeliestCharacters(frames)
    .map(([character]) => character)
    .join('');
}

/** Sums, in each frame, the probabilities of characters that have the same `getKey(character)`. */
export function poolCharacters(frames, getKey) {
  return frames.map((frame) => {
    const pooled = new Map();
    for (const [character, probability] of frame) {
      const key = getKey(character);
      pooled.set(key, (pooled.get(key) ?? 0) + probability);
    }
    return pooled;
  });
}

function extendBeam(beam, frame) {
  const prefixes = new Map();
  const addPaths = (text, ending, probability) => {
    if (probability === 0) return;
    if (!prefixes.has(text)) prefixes.set(text, { text, onBlank: 0, onCharacter: 0 });
    prefixes.get(text)[ending] += probability;
  };

  const minProbability = MIN_RELATIVE_PROBABILITY * Math.max(...frame.values());
  for (const { text, onBlank, onCharacter, relativeScore } of beam) {
    const total = onBlank + onCharacter;
    const lastCharacter = text.at(-1) ?? ' ';
    addPaths(text, 'onBlank', total * (frame.get('') ?? FLOOR_PROBABILITY));
    for (const [character, probability] of frame) {
      if (character === '' || relativeScore * probability < minProbability) continue;
      const isRepeat = character === lastCharacter;
      const extension = (isRepeat ? onBlank : total) * probability;
      if (isRepeat) addPaths(text, 'onCharacter', onCharacter * probability);
      addPaths(isRepeat && character === ' ' ? text : text + character, 'onCharacter', extension);
      if (/[a-z]{2}|\d{2}/.test(lastCharacter + character)) {
        addPaths(
          `${text} ${character}`,
          'onCharacter',
          extension * getOmittedSpaceProbability(character),
        );
      }
    }
  }
  return [...prefixes.values()];
}

/** Returns the likeliest texts by prefix beam search. `scorePrefix(text)` gives a log prior. */
export function searchTexts(frames, scorePrefix) {
  const priors = new Map();
  const getScore = ({ text, onBlank, onCharacter }) => {
    if (!priors.has(text)) priors.set(text, Math.exp(scorePrefix(text)));
    return (onBlank + onCharacter) * priors.get(text);
  };

  let beam = [{ text: '', onBlank: 1, onCharacter: 0, relativeScore: 1 }];
  for (const frame of frames) {
    const ranked = extendBeam(beam, frame)
      .map((prefix) => ({ prefix, score: getScore(prefix) }))
      .sort((first, second) => second.score - first.score);
    // Rescaling by the best prefix keeps a long, unlikely line from underflowing.
    const scale = ranked[0].prefix.onBlank + ranked[0].prefix.onCharacter;
    beam = ranked.slice(0, BEAM_WIDTH).map(({ prefix, score }) => ({
      text: prefix.text,
      onBlank: prefix.onBlank / scale,
      onCharacter: prefix.onCharacter / scale,
      relativeScore: score / ranked[0].score,
    }));
  }
  return beam.map(({ text }) => text.trim());
}

/** Returns log P(text | frames), summed over all paths by the forward algorithm. */
export function getLogLikelihood(frames, text) {
  // Both arrays are indexed by the number of characters read so far.
  const onBlank = new Float64Array(text.length + 1).fill(1, 0, 1);
  const onCharacter = new Float64Array(text.length + 1);
  const getEntryMass = (count, character) =>
    onBlank[count] + (text[count - 1] === character ? 0 : onCharacter[count]);

  for (const frame of frames) {
    const getProbability = (character) => frame.get(character) ?? FLOOR_PROBABILITY;
    for (let count = text.length; count >= 0; count -= 1) {
      const character = text[count - 1];
      const isSpaceIgnored = count === 0 || count === text.length || character === ' ';
      const blankProbability = getProbability('') + (isSpaceIgnored ? getProbability(' ') : 0);
      onBlank[count] = (onBlank[count] + onCharacter[count]) * blankProbability;
      if (count === 0) continue;
      let mass = getEntryMass(count - 1, character) + (character === ' ' ? 0 : onCharacter[count]);
      if (text[count - 2] === ' ') {
        mass += getEntryMass(count - 2, character) * getOmittedSpaceProbability(character);
      }
      onCharacter[count] = mass * getProbability(character);
    }
  }
  return Math.log(Math.max(onBlank.at(-1) + onCharacter.at(-1), Number.MIN_VALUE));
}
