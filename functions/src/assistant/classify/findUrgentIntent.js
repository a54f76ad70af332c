import { matchUrgentRules } from './matchUrgentRules.js';
import { predictTopic, selectIntent } from './predictTopic.js';
import { mentionsClass } from './tagText.js';

/**
 * The probability from which a text, or one clause of it, is urgent, by what it mentions. Anything
 * about the chest, breath, head or another vital region is urgent unless the classifier favours a
 * benign reading. A clause lacks the context that may explain it, so it needs stronger evidence.
 */
const URGENCY_THRESHOLDS = [
  { classNames: ['vitalRegion'], text: 0.3, clause: 0.55 },
  { classNames: ['bodyPart', 'riskFactor'], text: 0.4, clause: 0.85 },
];
/** Any other text is urgent from this probability. */
const MIN_URGENCY = 0.5;
// A shorter fragment, such as "RIP me.", can't be judged apart from the rest of the text.
const MIN_SENTENCE_WORD_COUNT = 7;
const MIN_CLAUSE_WORD_COUNT = 4;
const WINDOW_WORD_COUNT = 12;

function getThresholds(prediction) {
  return (
    URGENCY_THRESHOLDS.find(({ classNames }) => mentionsClass(prediction, classNames)) ?? {
      text: MIN_URGENCY,
      clause: Infinity,
    }
  );
}

function isUrgentText(prediction) {
  return prediction.urgency >= getThresholds(prediction).text;
}

function isUrgentClause(clause) {
  return (
    clause.words.length >= MIN_CLAUSE_WORD_COUNT && clause.urgency >= getThresholds(clause).clause
  );
}

/** Returns overlapping runs of `words`, which stand in for clauses where punctuation is missing. */
function listWindows({ words }) {
  const windows = [];
  if (words.length <= WINDOW_WORD_COUNT) return windows;
  const stride = WINDOW_WORD_COUNT / 2;
  for (let start = 0; start + stride < words.length; start += stride) {
    windows.push(words.slice(start, start + WINDOW_WORD_COUNT).join(' '));
  }
  return windows;
}

/**
 * Returns the kind of urgent sign in a text, or null. Either the rules or the classifier can raise
 * the alarm. Its `sentences` and `clauses` are judged too, so that other news cannot dilute a sign.
 */
export function findUrgentIntent(prediction, { sentences, clauses }) {
  const ruleIntent = matchUrgentRules(prediction);
  if (ruleIntent) return ruleIntent;
  const fullSentences = sentences.filter(({ words }) => words.length >= MIN_SENTENCE_WORD_COUNT);
  const urgentPart =
    [...fullSentences, prediction].find(isUrgentText) ??
    [...clauses, ...sentences.flatMap(listWindows).map(predictTopic)].find(isUrgentClause);
  return urgentPart ? selectIntent(urgentPart, 'urgent') : null;
}
