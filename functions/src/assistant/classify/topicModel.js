import { EXAMPLES_BY_TOPIC } from '../examples/index.js';
import { extractFeatures } from './extractFeatures.js';
import { tagText } from './tagText.js';
import { trainClassifier } from './trainClassifier.js';

const EXAMPLES = Object.entries(EXAMPLES_BY_TOPIC).flatMap(([topic, messagesByIntent]) =>
  Object.entries(messagesByIntent).flatMap(([intent, messages]) =>
    messages.map((message) => ({ topic, intent, features: extractFeatures(tagText(message)) })),
  ),
);

const classifyTopic = trainClassifier(
  EXAMPLES.map(({ topic, features }) => ({ label: topic, features })),
);

// Trained on first use, since a draft needs the intents of only a topic or two.
const intentClassifiers = new Map();

function getIntentClassifier(topic) {
  if (!intentClassifiers.has(topic)) {
    const examples = EXAMPLES.filter((example) => example.topic === topic);
    intentClassifiers.set(
      topic,
      trainClassifier(examples.map(({ intent, features }) => ({ label: intent, features }))),
    );
  }
  return intentClassifiers.get(topic);
}

/** Returns `{ label, probability }` for every topic, the likeliest first. */
export function rankTopics(taggedText) {
  return classifyTopic(extractFeatures(taggedText));
}

/** Returns `{ label, probability }` for every intent of `topic`, the likeliest first. */
export function rankIntents(taggedText, topic) {
  return getIntentClassifier(topic)(extractFeatures(taggedText));
}
