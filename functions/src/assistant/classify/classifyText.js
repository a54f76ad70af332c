import { analyzeText, mentionsClass, selectIntent } from './analyzeText.js';
import { findUrgentIntent } from './findUrgentIntent.js';

const CLAUSE_BOUNDARY = /(?<=[.,;!?])\s|\n|\s(?=(?:but|also|btw|so|and(?! jerk| press))\b)/i;
const REASSURANCE = /\b(?:is|are|was|were|felt|feels?) (?:all )?(?:fine|ok|okay|good)\b/i;

/** Below this probability the topic is unknown, and the draft is a neutral opener. */
const MIN_TOPIC_PROBABILITY = 0.15;
/** From this probability of being urgent, a text about the body gets a symptom check. */
const MIN_SUSPICIOUS_URGENCY = 0.15;
const MIN_CLAUSE_PROBABILITY = 0.7;
const MIN_CLAUSE_WORD_COUNT = 3;

/** Health leads and courtesies trail. The other topics keep their order. */
const TOPIC_PRIORITIES = { pain: 2, illness: 1, thanks: -1, other: -1 };
/** These share words but get different advice, so only the likeliest is kept. */
const DISCOMFORT_TOPICS = ['pain', 'soreness', 'illness'];
/** The drafts for these topics already ask about the symptom and name a doctor. */
const CAUTIOUS_TOPICS = ['pain', 'illness'];

function isClearClause({ probability, words }) {
  return probability >= MIN_CLAUSE_PROBABILITY && words.length >= MIN_CLAUSE_WORD_COUNT;
}

function listTopics(analysis, clauses) {
  const sources = clauses.filter(isClearClause);
  // Words from two clauses can add up to a third topic that neither clause is about.
  const isSupported = sources.length === 0 || clauses.some(({ topic }) => topic === analysis.topic);
  if (isSupported && analysis.probability >= MIN_TOPIC_PROBABILITY) sources.unshift(analysis);
  const topics = [...new Set(sources.map(({ topic }) => topic))];
  const discomfortTopic = topics.find((topic) => DISCOMFORT_TOPICS.includes(topic));
  return topics
    .filter((topic) => topic === discomfortTopic || !DISCOMFORT_TOPICS.includes(topic))
    .sort((first, second) => (TOPIC_PRIORITIES[second] ?? 0) - (TOPIC_PRIORITIES[first] ?? 0));
}

/** "Bench felt easy but my knee hurts" must not blame the bench press for the knee. */
function selectTopicText(clauses, topic, allTopics) {
  const ownClauses = clauses.filter((clause) => clause.topic === topic);
  const neutralClauses = clauses.filter(
    (clause) => !allTopics.includes(clause.topic) && !REASSURANCE.test(clause.text),
  );
  const selectedClauses = ownClauses.length > 0 ? [...ownClauses, ...neutralClauses] : clauses;
  return selectedClauses.map(({ text }) => text).join(' ');
}

function hasUnexplainedSymptom(analysis, leadingTopic) {
  return (
    analysis.urgency >= MIN_SUSPICIOUS_URGENCY &&
    !CAUTIOUS_TOPICS.includes(leadingTopic) &&
    mentionsClass(analysis, ['bodyPart', 'sign']) &&
    !mentionsClass(analysis, ['asksAdvice', 'request'])
  );
}

/**
 * Returns `{ topic, intent, text }` for each topic of `text`: at least one, the leading one first.
 * `intent` selects a wording, and `text` is the part that the topic's facts may come from. An
 * urgent text has no other topic. The leading intent is `symptomCheck`, whatever the topic, if the
 * text is about the body and falls just short of urgent.
 */
export function classifyText(text) {
  const analysis = analyzeText(text);
  const clauses = text.split(CLAUSE_BOUNDARY).map(analyzeText);
  const urgentIntent = findUrgentIntent(analysis, clauses);
  if (urgentIntent) return [{ topic: 'urgent', intent: urgentIntent, text }];

  const topics = listTopics(analysis, clauses);
  if (hasUnexplainedSymptom(analysis, topics[0])) {
    return [{ topic: topics[0] ?? 'other', intent: 'symptomCheck', text }];
  }
  if (topics.length === 0) return [{ topic: 'other', intent: 'general', text }];
  return topics.map((topic) => {
    const topicText = selectTopicText(clauses, topic, topics);
    return { topic, intent: selectIntent(analyzeText(topicText), topic), text: topicText };
  });
}
