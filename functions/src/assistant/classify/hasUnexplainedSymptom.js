import { compilePhrase } from './compilePhrase.js';
import { getQualifier } from './getQualifier.js';

/** A topic with a lower score rests on loose associations. */
const MIN_CONFIDENT_SCORE = 1.5;
/** The drafts for these topics already ask about the symptom and name a doctor. */
const CAUTIOUS_TOPICS = new Set(['urgent', 'pain', 'illness']);

const FEELING_WRONG = compilePhrase(
  [
    '(?:i|im|ive|me|^|[.,]) ?(?:(?:still|just|really|been|keep|started) )*(?:feel|feels|felt|feeling) ~ (?:<odd>|off|shaky|wobbly|peculiar|iffy)(?! about| asking| doing| saying| in the gym)',
    '(?:i|im|ive|^|[.,]) ?(?:(?:still|just|really) )*(?:not|dont|didnt|havent) (?:been )?(?:feel|felt|feeling) ~ (?:right|myself|normal)',
    '(?:went|gone|came over|come over) (?:all|a bit|really) (?:<odd>|shaky|wobbly|peculiar)',
    '(?:head|stomach|belly|tummy|ears?|skin|body) ~ (?:<odd>|<notright>)',
  ].join('|'),
  'g',
);
const OWN_BODY = compilePhrase(
  '(?:(?:my|left|right|one|both|[.,]) |^)(?:<joint>|<muscle>|<limb>|<extremity>|<face>|<eye>|<chest>|head|brain|ears?|nose|throat|stomach|belly|tummy|skin|veins?|lungs?|kidneys?|armpit|balance|hearing)(?! days?| press| curls?| extensions?| raises?)',
  'g',
);
const LOST_FUNCTION = compilePhrase(
  '<cannot> (?:see|hear|speak|talk|swallow|stand up|stay awake)(?! (?:the|my|your|you|it|now)\\b)|had to (?:sit|lie)|scared me|(?:was|bit|really) scary',
  'g',
);
const TRAINING_QUESTION = compilePhrase(
  '(?:should|shall|do|can) (?:i|we|my|the)|how (?:do|to|\\w+ should)|(?:meant|supposed|want) to|(?:exercises?|work|something|more|stretches) for',
);

function hasPlainMatch(normalizedText, pattern) {
  return [...normalizedText.matchAll(pattern)].some((match) => getQualifier(match) === null);
}

/**
 * Tells whether the sender speaks of feeling wrong, or of their body, in words that `leadingTopic`
 * (`{ topic, score }`) does not account for. Such a message may be an urgent sign in unknown words.
 */
export function hasUnexplainedSymptom(normalizedText, { topic, score }) {
  const isConfident = score >= MIN_CONFIDENT_SCORE;
  if (isConfident && CAUTIOUS_TOPICS.has(topic)) return false;
  if (hasPlainMatch(normalizedText, FEELING_WRONG)) return true;
  if (isConfident || TRAINING_QUESTION.test(normalizedText)) return false;
  return [OWN_BODY, LOST_FUNCTION].some((pattern) => hasPlainMatch(normalizedText, pattern));
}
