import { mentionsClass } from './tagText.js';

/** Below this probability the topic is unknown. */
const MIN_TOPIC_PROBABILITY = 0.15;
const MIN_CLAUSE_PROBABILITY = 0.7;
const MIN_DISCOMFORT_CLAUSE_PROBABILITY = 0.35;
/** Below these probabilities a topic is wrong too often for its advice to be worth drafting. */
const MIN_DRAFT_PROBABILITY = { withCue: 0.5, withoutCue: 0.65 };

/** A clause is too short to trust alone, so it adds a topic only with one of its word classes. */
const CUE_CLASSES_BY_TOPIC = {
  pain: ['discomfort', 'swelling'],
  soreness: ['sore', 'wornOut'],
  illness: ['illness', 'nausea'],
  missed: ['skipped'],
  reschedule: ['move', 'substitute'],
  swap: ['substitute', 'unavailable'],
  'too-easy': ['easy', 'increase'],
  'too-hard': ['hard', 'failure'],
  form: ['technique', 'fault', 'correctness'],
  progress: ['record', 'improvement', 'celebration', 'unit'],
  motivation: ['apathy', 'lowMood', 'nerves', 'stagnation'],
  nutrition: ['eating', 'hunger', 'supplements'],
  travel: ['trip'],
  thanks: ['gratitude'],
  other: ['billing', 'software'],
};

/** A client who is upset or failing must not be congratulated. */
const CONFLICTING_CLASSES_BY_TOPIC = {
  progress: ['lowMood', 'apathy', 'setback'],
  'too-easy': ['failure', 'lowMood'],
};

/** Health leads and courtesies trail. The other topics keep their order. */
const TOPIC_PRIORITIES = { pain: 2, illness: 1, thanks: -1, other: -1 };
/** These share words but get different advice, so a second one needs strong evidence. */
const DISCOMFORT_TOPICS = ['pain', 'soreness', 'illness'];
const MIN_SECOND_DISCOMFORT_PROBABILITY = 0.75;

function hasCue(prediction) {
  return mentionsClass(prediction, CUE_CLASSES_BY_TOPIC[prediction.topic]);
}

function hasOwnTopic(clause) {
  const minProbability = DISCOMFORT_TOPICS.includes(clause.topic)
    ? MIN_DISCOMFORT_CLAUSE_PROBABILITY
    : MIN_CLAUSE_PROBABILITY;
  return clause.probability >= minProbability && hasCue(clause);
}

/** Tells whether `topic` is likely enough, in a text or its `clauses`, to draft advice on it. */
export function isTopicCertain(topic, prediction, clauses) {
  if (mentionsClass(prediction, CONFLICTING_CLASSES_BY_TOPIC[topic] ?? [])) return false;
  const { withCue, withoutCue } = MIN_DRAFT_PROBABILITY;
  if (prediction.topic === topic && prediction.probability >= withoutCue) return true;
  return [prediction, ...clauses].some(
    (part) => part.topic === topic && part.probability >= withCue && hasCue(part),
  );
}

/** Returns the topics of a text and of its `clauses`, the leading one first. It may be empty. */
export function listTopics(prediction, clauses) {
  const sources = clauses.filter(hasOwnTopic);
  // Words from two clauses can add up to a third topic that neither clause is about.
  const isSupported =
    sources.length === 0 || clauses.some(({ topic }) => topic === prediction.topic);
  if (isSupported && prediction.probability >= MIN_TOPIC_PROBABILITY) sources.unshift(prediction);

  const likeliestDiscomfort = sources.find(({ topic }) => DISCOMFORT_TOPICS.includes(topic));
  const topics = sources
    .filter(
      (source) =>
        !DISCOMFORT_TOPICS.includes(source.topic) ||
        source === likeliestDiscomfort ||
        source.probability >= MIN_SECOND_DISCOMFORT_PROBABILITY,
    )
    .map(({ topic }) => topic);
  return [...new Set(topics)].sort(
    (first, second) => (TOPIC_PRIORITIES[second] ?? 0) - (TOPIC_PRIORITIES[first] ?? 0),
  );
}
