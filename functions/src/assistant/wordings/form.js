import { CUES_BY_PATTERN, MUSCLES_BY_PATTERN, SPECIFIC_CUES } from './formCues.js';

const BREATHING_CUE =
  'breathe in and brace before you lower, then breathe out through the hardest part';
const GENERAL_CUE =
  'keep it light and go with what feels strong and comfortable. It’s easiest to judge when I can see it';

function getCue({ normalizedText, exercise }, intent) {
  if (intent === 'breathing') return BREATHING_CUE;
  const specificCue = SPECIFIC_CUES.find(
    ({ question, pattern }) =>
      question.test(normalizedText) && (!pattern || pattern === exercise?.pattern),
  );
  return specificCue?.cue ?? CUES_BY_PATTERN[exercise?.pattern] ?? GENERAL_CUE;
}

export function buildFormWording(facts, intent) {
  const { address, exercise } = facts;
  const muscles = intent === 'muscleFeel' && MUSCLES_BY_PATTERN[exercise?.pattern];
  const feeling = muscles ? ` You should feel it mostly in your ${muscles}.` : '';
  return {
    openers: [
      `Good thing to check${address}.`,
      `Glad you asked${address}.`,
      `Let’s get that dialled in${address}.`,
    ],
    advice: [
      `${exercise ? `On the ${exercise.label}` : 'For now'}, ${getCue(facts, intent)}.${feeling}`,
    ],
    closers:
      intent === 'video'
        ? ['I’ll give you specifics once I’ve watched a set.']
        : [
            'Can you film a set from the side for me?',
            'Film your next set from the side and I’ll take a look.',
          ],
  };
}
