import { MOVEMENTS, SPECIFIC_CUES } from './formCues.js';

const BREATHING_CUE =
  'breathe in and brace before you lower, then breathe out through the hardest part';
// The movement's basic cue answers only an open request, not a question about one detail.
const OPEN_REQUEST =
  /\b(?:form|technique|tips?|cues?|pointers|properly|correctly|awkward|how (?:do i|to) do|doing .{0,60}(?:right|wrong)|(?:feels?|looks?) (?:off|wrong|weird))\b/;

function findSpecificCue({ normalizedText, exercise }, intent) {
  if (intent === 'breathing') return exercise?.kind === 'timed' ? null : BREATHING_CUE;
  const name = exercise?.name.toLowerCase() ?? '';
  return SPECIFIC_CUES.find(
    ({ question, names }) => question.test(normalizedText) && (!names || names.test(name)),
  )?.cue;
}

function getFormAdvice(facts, intent) {
  const { exercise, normalizedText } = facts;
  const movement =
    exercise && MOVEMENTS.find(({ names }) => names.test(exercise.name.toLowerCase()));
  if (intent === 'muscleFeel' && movement) {
    return `You should feel the ${exercise.label} mostly in your ${movement.muscles}, so ${movement.cue}.`;
  }
  const basicCue = OPEN_REQUEST.test(normalizedText) ? movement?.cue : null;
  const cue = findSpecificCue(facts, intent) ?? basicCue;
  if (!cue) return intent === 'video' ? null : 'It’s easiest to answer when I can see you move.';
  return `${exercise ? `On the ${exercise.label}` : 'For now'}, ${cue}.`;
}

export function buildFormWording(facts, intent) {
  const { address } = facts;
  return {
    openers: [
      `Good thing to check${address}.`,
      `Glad you asked${address}.`,
      `Let’s get that dialled in${address}.`,
    ],
    advice: [getFormAdvice(facts, intent)],
    closers:
      intent === 'video'
        ? ['I’ll give you specifics once I’ve watched a set.']
        : [
            'Can you film a set from the side for me?',
            'Film your next set from the side and I’ll take a look.',
          ],
  };
}
