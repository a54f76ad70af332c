import { listDistinct } from '../../arrays.js';
import { getSum } from '../statistics.js';
import { decodeGreedily, getLogLikelihood, poolCharacters, searchTexts } from './ctc.js';
import { findWarning, findMalformedText } from './warnings.js';
import { formatText } from './formatText.js';
import { scoreLine, scorePrefix } from './languageModel.js';
import { addLookAlikes } from './lookAlikes.js';

const MIN_CRISP_PROBABILITY = 0.92;

/** A text is scored by the views that support it best, so one poor view cannot veto it. */
const MAX_COUNTED_VIEW_COUNT = 2;

function convertToLowerCase(frames) {
  return poolCharacters(frames, (character) => character.toLowerCase());
}

/** Returns whether the recognizer was sure of every character, as it is with print. */
function isCrisp(frames, rawText) {
  const unspacedFrames = poolCharacters(frames, (character) => character.trim().toLowerCase());
  const unspacedText = rawText.toLowerCase().replaceAll(' ', '');
  return Math.exp(getLogLikelihood(unspacedFrames, unspacedText)) >= MIN_CRISP_PROBABILITY;
}

/** Returns `{ text, logPrior, logLikelihoods, score }` for every text that a view suggests. */
function rankCandidates(views) {
  return listDistinct(views.flatMap((frames) => searchTexts(frames, scorePrefix)))
    .map((text) => {
      const logPrior = scoreLine(text);
      const logLikelihoods = views.map((frames) => getLogLikelihood(frames, text));
      const counted = logLikelihoods
        .toSorted((first, second) => second - first)
        .slice(0, MAX_COUNTED_VIEW_COUNT);
      const score = logPrior + getSum(counted) / counted.length;
      return { text, logPrior, logLikelihoods, score };
    })
    .sort((first, second) => second.score - first.score);
}

/**
 * Decodes one line from the CTC frames of one or more `views` of it. Returns `{ text, warning,
 * isCrisp }`, where `warning` is a reason for the trainer to check the line, or null.
 */
export function decodeLine(views) {
  const rawText = views
    .map((frames) => decodeGreedily(frames).trim())
    .find((text) => /[a-z\d@+-]/i.test(text));
  if (!rawText) return { text: '', warning: null, isCrisp: false };

  const decode = (prepareFrames) => {
    const candidates = rankCandidates(views.map(prepareFrames));
    const text = formatText(candidates[0].text, rawText);
    return { text, warning: findWarning(candidates, views), isCrisp: false };
  };
  if (!isCrisp(views[0], rawText)) return decode(addLookAlikes);

  // Print is taken literally, unless it breaks the grammar and look-alikes mend it, as in "1OOkg".
  const literal = decode(convertToLowerCase);
  if (!findMalformedText(literal.text)) return { ...literal, isCrisp: true };
  const repaired = decode(addLookAlikes);
  return findMalformedText(repaired.text) ? literal : repaired;
}
