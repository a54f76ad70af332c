import { classifyText } from './classify/classifyText.js';
import { collectFacts } from './facts/index.js';
import { buildCheckInWording } from './wordings/conversation.js';
import { buildSymptomCheckWording } from './wordings/health.js';
import { WORDING_BUILDERS } from './wordings/index.js';

const MAX_ASIDE_COUNT = 2;

/** For a leading topic, the topics whose advice would repeat or contradict its own. */
const SUPERSEDED_TOPICS = {
  pain: ['swap', 'too-easy', 'too-hard', 'form', 'soreness'],
  soreness: ['form', 'thanks'],
  illness: ['soreness', 'too-easy', 'too-hard', 'motivation', 'nutrition', 'progress'],
  missed: ['travel', 'too-hard'],
  reschedule: ['missed', 'swap'],
  nutrition: ['swap'],
  swap: ['too-hard', 'form'],
  travel: ['swap'],
  'too-easy': ['too-hard', 'progress', 'motivation'],
  'too-hard': ['too-easy', 'progress', 'missed'],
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

function isSafetyReply({ topic, intent }) {
  return topic === 'urgent' || intent === 'symptomCheck';
}

function isSuperseded({ topic, facts }, leading) {
  if (isSafetyReply(leading)) return true;
  // The pain draft chooses its own swap.
  if (topic === 'swap' && facts.exercise) return leading.topic === 'pain';
  const hasOwnExercise =
    facts.exercise && leading.facts.exercise && facts.exercise.id !== leading.facts.exercise.id;
  return !hasOwnExercise && SUPERSEDED_TOPICS[leading.topic]?.includes(topic);
}

function buildWording({ topic, intent, facts }) {
  if (intent === 'symptomCheck') return buildSymptomCheckWording(facts);
  if (intent === 'neutral') return WORDING_BUILDERS.other(facts, 'general');
  return WORDING_BUILDERS[topic](facts, intent);
}

/**
 * Writes the built-in draft. See `createReplyDraft` for the parameters.
 * @returns {{ topics: string[], draft: string, isRewordable: boolean }}
 */
export function composeDraft({ messages, context, variant }) {
  const text = messages.join('\n').trim();
  if (text === '') {
    const wording = buildCheckInWording(collectFacts(text, context));
    return { topics: ['other'], draft: joinParts(wording, [], variant), isRewordable: true };
  }

  const classifications = classifyText(text);
  const topics = classifications.map(({ topic }) => topic);
  const [leading, ...others] = classifications.map((classification) => ({
    ...classification,
    facts: collectFacts(classification.text, context),
  }));
  const asides = others
    .filter((other) => !isSuperseded(other, leading))
    .slice(0, MAX_ASIDE_COUNT)
    .map(buildWording)
    .map(({ aside, advice }) => aside ?? selectVariant(advice, variant));
  return {
    topics,
    draft: joinParts(buildWording(leading), asides, variant),
    isRewordable: !isSafetyReply(leading),
  };
}
