import { classifyText } from './classifyText.js';

const CLAUSE_BOUNDARY = /(?<=[.,;!?])\s|\n|\s(?=(?:but|also|btw|and(?! jerk| press))\b)/i;
const REASSURANCE = /\b(?:is|are|was|were|felt|feels?) (?:all )?(?:fine|ok|okay|good)\b/i;
const MAX_CLAUSE_COUNT = 100;

/** Returns `{ text, topics }` for each clause, or for each message if the clauses are too many. */
export function classifyClauses(messages) {
  const clauses = messages.flatMap((message) => message.split(CLAUSE_BOUNDARY));
  return (clauses.length <= MAX_CLAUSE_COUNT ? clauses : messages).map((text) => ({
    text,
    topics: classifyText(text).map(({ topic }) => topic),
  }));
}

/**
 * Returns the text that facts about `topic` may come from: its own clauses, then the neutral ones.
 * "Bench felt easy but my knee hurts" thus does not blame the bench press for the knee.
 */
export function selectTopicText(clauses, topic, allTopics) {
  const ownClauses = clauses.filter(({ topics }) => topics.includes(topic));
  const neutralClauses = clauses.filter(
    ({ text, topics }) =>
      !topics.some((clauseTopic) => allTopics.includes(clauseTopic)) && !REASSURANCE.test(text),
  );
  const selectedClauses = ownClauses.length > 0 ? [...ownClauses, ...neutralClauses] : clauses;
  return selectedClauses.map(({ text }) => text).join(' ');
}
