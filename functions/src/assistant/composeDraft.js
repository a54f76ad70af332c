import { classifyText } from './classify/classifyText.js';
import { collectFacts } from './facts/index.js';
import { buildCheckInWording } from './wordings/conversation.js';
import { WORDING_BUILDERS } from './wordings/index.js';

const MAX_ASIDE_COUNT = 2;
const CLAUSE_BOUNDARY = /(?<=[.!?])\s+|\n+|\s(?=(?:but|also|and also|btw)\b)/i;

/** For a leading topic, the topics whose advice would repeat or contradict its own. */
const SUPERSEDED_TOPICS = {
  urgent: Object.keys(WORDING_BUILDERS),
  pain: ['swap', 'too-easy', 'too-hard', 'form'],
  illness: ['soreness', 'too-easy', 'too-hard', 'motivation', 'nutrition'],
  missed: ['travel'],
  reschedule: ['missed'],
  swap: ['too-hard'],
  travel: ['swap'],
  'too-easy': ['too-hard', 'progress'],
  'too-hard': ['progress'],
};

function selectVariant(alternatives = [], variant) {
  return alternatives[variant % alternatives.length];
}

function joinParts({ openers, advice, closers }, asides, variant) {
  const [opener, body, closer] = [openers, advice, closers].map((part) =>
    selectVariant(part, variant),
  );
  return [opener, body, ...asides, closer].filter(Boolean).join(' ');
}

/**
 * Returns `text` without the clauses that belong to other topics, so that "bench felt easy but my
 * knee hurts" does not blame the bench press for the knee.
 */
function selectTopicText(clauses, topic) {
  const ownClauses = clauses.filter(({ topics }) => topics.includes(topic));
  const neutralClauses = clauses.filter(
    (clause) => clause.topics[0] === 'other' && !ownClauses.includes(clause),
  );
  const selected = ownClauses.length > 0 ? [...ownClauses, ...neutralClauses] : clauses;
  return selected.map((clause) => clause.text).join('\n');
}

/** Writes the built-in draft. See `createReplyDraft` for the parameters and the result. */
export function composeDraft({ messages, context, variant }) {
  const text = messages.join('\n').trim();
  if (text === '') {
    return {
      topics: ['other'],
      draft: joinParts(buildCheckInWording(collectFacts(text, context)), [], variant),
    };
  }

  const classifications = classifyText(text);
  const clauses = text.split(CLAUSE_BOUNDARY).map((clause) => ({
    text: clause,
    topics: classifyText(clause).map(({ topic }) => topic),
  }));
  const buildWording = ({ topic, intent }) =>
    WORDING_BUILDERS[topic](collectFacts(selectTopicText(clauses, topic), context), intent);

  const [leading, ...others] = classifications;
  const asides = others
    .filter(({ topic }) => !SUPERSEDED_TOPICS[leading.topic]?.includes(topic))
    .slice(0, MAX_ASIDE_COUNT)
    .map(buildWording)
    .map(({ aside, advice }) => aside ?? selectVariant(advice, variant));
  return {
    topics: classifications.map(({ topic }) => topic),
    draft: joinParts(buildWording(leading), asides, variant),
  };
}
