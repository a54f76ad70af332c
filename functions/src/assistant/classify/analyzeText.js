import { parseText } from './parseText.js';
import { rankIntents, rankTopics } from './topicModel.js';

/** Below this probability, the topic's general wording is safer than a specific one. */
const MIN_INTENT_PROBABILITY = 0.35;
/** Each of these intents is selected outright by the word class of the same name. */
const KEYWORD_INTENTS = ['alcohol', 'billing', 'hunger', 'muscleFeel', 'protein', 'supplements'];

/**
 * Returns the parsed `text` with the classifier's verdict: `urgency` is the probability that it is
 * urgent, and `topic` is the likeliest other topic, with its `probability`.
 */
export function analyzeText(text) {
  const { words, stems, tags } = parseText(text);
  const ranking = rankTopics({ stems, tags });
  const { label: topic, probability } = ranking.find(({ label }) => label !== 'urgent');
  const urgency = ranking.find(({ label }) => label === 'urgent').probability;
  return { text, words, stems, tags, topic, probability, urgency };
}

/** Tells whether `analysis` has an unqualified phrase from one of `classNames`. */
export function mentionsClass({ tags }, classNames) {
  return tags.some(
    ({ classes, qualifier }) =>
      qualifier === null && classes.some((className) => classNames.includes(className)),
  );
}

/** Returns the intent, which selects a wording, that fits `analysis` best within `topic`. */
export function selectIntent(analysis, topic) {
  const ranking = rankIntents(analysis, topic);
  const named = ranking.find(
    ({ label }) => KEYWORD_INTENTS.includes(label) && mentionsClass(analysis, [label]),
  );
  if (named) return named.label;
  const specific = ranking.find(({ label }) => label !== 'general');
  return specific?.probability >= MIN_INTENT_PROBABILITY ? specific.label : 'general';
}
