import { mentionsClass, tagText } from './tagText.js';
import { rankIntents, rankTopics } from './topicModel.js';

/** Below this probability, the topic's general wording is safer than a specific one. */
const MIN_INTENT_PROBABILITY = 0.35;
/** Each of these intents is selected outright by the word class of the same name. */
const KEYWORD_INTENTS = [
  'alcohol',
  'billing',
  'easier',
  'hunger',
  'muscleFeel',
  'protein',
  'supplements',
];

/**
 * Returns the tagged `text` with the classifier's verdict: `urgency` is the probability that it is
 * urgent, and `topic` is the likeliest other topic, with its `probability`.
 */
export function predictTopic(text) {
  const { words, stems, tags } = tagText(text);
  const ranking = rankTopics({ stems, tags });
  const { label: topic, probability } = ranking.find(({ label }) => label !== 'urgent');
  const urgency = ranking.find(({ label }) => label === 'urgent').probability;
  return { text, words, stems, tags, topic, probability, urgency };
}

/** Returns the intent, which selects a wording, that fits `prediction` best within `topic`. */
export function selectIntent(prediction, topic) {
  const ranking = rankIntents(prediction, topic);
  const named = ranking.find(
    ({ label }) => KEYWORD_INTENTS.includes(label) && mentionsClass(prediction, [label]),
  );
  if (named) return named.label;
  const specific = ranking.find(({ label }) => label !== 'general');
  return specific?.probability >= MIN_INTENT_PROBABILITY ? specific.label : 'general';
}
