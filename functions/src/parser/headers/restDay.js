import { isNumber, isWord } from '../terms.js';
import { createWordSet, hasAnyOf, isOneOf } from '../wordSet.js';
import { BODY_PART_WORDS } from './headings.js';

const MAX_LEAD_IN_WORDS = 4;
const MAX_LABEL_TOKENS = 12;

const REST_WORDS = createWordSet(`
  rest resting rested restday off chill relax recover recovery nothing nada none free sofa couch break
  descanso repos ruhetag
`);
const REST_PAIRS = createWordSet(`
  no_gym no_workout no_training no_lifting no_session no_exercise no_exercises no_weights no_running
  no_lift no_class no_run gym_closed don't_train down_day feet_up it_easy sleep_in lie_in skip_the skip_gym lazy_day family_day cheat_day
`);
// After a word for rest, these make it part of a name: "recovery run", "free weights".
const ACTIVITY_WORDS = createWordSet(
  'run ride jog swim spin weight weights stretch squat squats with',
);
const STANDALONE_WORDS = createWordSet(
  'rest day off active recovery full complete total or and a take the today nothing',
);

function startsRestPhrase({ value }, index, words) {
  return REST_WORDS.has(value) || REST_PAIRS.has(`${value} ${words[index + 1]?.value}`);
}

/** Tells whether the words after a day's label give the day off: "rest", "no gym", "feet up". */
export function describesRest(tokens) {
  const numberIndex = tokens.findIndex(isNumber);
  const words = (numberIndex < 0 ? tokens : tokens.slice(0, numberIndex)).filter(isWord);
  const index = words.findIndex(startsRestPhrase);
  if (index < 0 || index > MAX_LEAD_IN_WORDS) return false;
  const [previous, word, next] = [words[index - 1], words[index], words[index + 1]];
  const isPartOfWorkout = word.value === 'recovery' && isOneOf(previous, BODY_PART_WORDS);
  if (isPartOfWorkout || previous?.value === 'back' || next?.value === 'pause') return false;
  if (word.value !== 'rest' && isOneOf(next, ACTIVITY_WORDS)) return false;
  const isRestDay = word.value === 'rest' && (next?.value === 'day' || hasAnyOf(tokens, 'steps'));
  if (numberIndex < 0 || hasAnyOf(words, 'or') || isRestDay) return true;
  // "Active recovery: 30 min walk" prescribes the walk, while "rest, walk 30 min" suggests it.
  return index === 0 && words.length > 1 && word.value !== 'recovery';
}

/** Tells whether a line is a rest day by itself: "Rest day", "OFF". */
export function isRestDayLine(tokens) {
  if (!STANDALONE_WORDS.has(tokens[0].value) || tokens[1]?.value === ':') return false;
  const endIndex = tokens.findIndex((token) => !isWord(token) && !isOneOf(token, '/ &'));
  const words = (endIndex < 0 ? tokens : tokens.slice(0, endIndex)).filter(isWord);
  const isStandalone = words.every(({ value }) => STANDALONE_WORDS.has(value));
  if (!isStandalone || !hasAnyOf(words, 'rest off active')) return false;
  const isRestTime =
    tokens.some(({ type }) => type === 'number' || type === 'clock') && !hasAnyOf(words, 'day');
  const isAdvice =
    tokens[endIndex]?.value === ':' && tokens.length > MAX_LABEL_TOKENS && !hasAnyOf(words, 'day');
  return !isRestTime && !isAdvice && (words.length > 1 || tokens.filter(isWord).length === 1);
}
