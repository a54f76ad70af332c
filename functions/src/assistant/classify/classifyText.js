import { findUrgentIntent } from './findUrgentIntent.js';
import { isTopicCertain, listTopics } from './listTopics.js';
import { predictTopic, selectIntent } from './predictTopic.js';
import { mentionsClass } from './tagText.js';

const SENTENCE_BOUNDARY = /(?<=[.!?])\s|\n/;
const CLAUSE_BOUNDARY =
  /(?<=[.,;!?\p{Extended_Pictographic}])\s|\n|\s(?=(?:but|also|btw|so|and(?! jerk| press| mouth))\b)/iu;
const REASSURANCE = /\b(?:is|are|was|were|felt|feels?) (?:all )?(?:fine|ok|okay|good)\b/i;

/** From this probability of being urgent, a text about the body gets a symptom check. */
const MIN_SUSPICIOUS_URGENCY = 0.2;
/** The drafts for these topics already ask about the symptom and name a doctor. */
const CAUTIOUS_TOPICS = ['pain', 'illness'];
/** For a topic, the topics whose clauses are usually about the same exercise. */
const RELATED_TOPICS = {
  pain: ['swap'],
  swap: ['too-hard'],
  'too-hard': ['form', 'progress', 'swap'],
};

/** "Bench felt easy but my knee hurts" must not blame the bench press for the knee. */
function selectTopicText(clauses, topic, allTopics) {
  const unrelatedTopics = allTopics.filter((other) => !RELATED_TOPICS[topic]?.includes(other));
  const ownClauses = clauses.filter((clause) => clause.topic === topic);
  const neutralClauses = clauses.filter(
    (clause) => !unrelatedTopics.includes(clause.topic) && !REASSURANCE.test(clause.text),
  );
  const selectedClauses = ownClauses.length > 0 ? [...ownClauses, ...neutralClauses] : clauses;
  return selectedClauses.map(({ text }) => text).join(' ');
}

function hasUnexplainedSymptom(prediction, leadingTopic, isCertain) {
  if (CAUTIOUS_TOPICS.includes(leadingTopic)) {
    return !isCertain && mentionsClass(prediction, ['bodyPart', 'sign']);
  }
  if (mentionsClass(prediction, ['feelingWrong'])) return true;
  return (
    prediction.urgency >= MIN_SUSPICIOUS_URGENCY &&
    mentionsClass(prediction, ['bodyPart']) &&
    !mentionsClass(prediction, ['asksAdvice', 'request'])
  );
}

/**
 * Returns `{ topic, intent, text }` for each topic of `text`, which has one message a line. There
 * is at least one, and the leading one is first.
 *
 * `intent` selects a wording, and `text` is the part that the topic's facts may come from. An
 * urgent text has no other topic. The leading intent is `symptomCheck`, whatever the topic, if the
 * client feels wrong, or if the text is about the body and falls just short of urgent. It is
 * `neutral` if the leading topic is only a guess.
 */
export function classifyText(text) {
  const prediction = predictTopic(text);
  const clauses = text.split(CLAUSE_BOUNDARY).map(predictTopic);
  const sentences = text.split(SENTENCE_BOUNDARY).map(predictTopic);
  const urgentIntent = findUrgentIntent(prediction, { sentences, clauses });
  if (urgentIntent) return [{ topic: 'urgent', intent: urgentIntent, text }];

  const parts = [...sentences, ...clauses];
  const topics = listTopics(prediction, parts);
  const [leadingTopic = 'other'] = topics;
  const isCertain = isTopicCertain(topics[0], prediction, parts);
  if (hasUnexplainedSymptom(prediction, leadingTopic, isCertain)) {
    return [{ topic: leadingTopic, intent: 'symptomCheck', text }];
  }
  if (!isCertain) return [{ topic: leadingTopic, intent: 'neutral', text }];
  return topics.map((topic) => {
    const topicText = selectTopicText(clauses, topic, topics);
    return { topic, intent: selectIntent(predictTopic(topicText), topic), text: topicText };
  });
}
