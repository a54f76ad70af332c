import { createWordSet } from '../wordSet.js';

const MAX_LEAD_IN_WORDS = 4;

const REST_WORDS = createWordSet(`
  rest resting restday off chill relax recover recovery nothing nada none free sofa couch break
  descanso repos ruhetag
`);
const REST_PAIRS = createWordSet(`
  no_gym no_workout no_training no_lifting no_session no_exercise no_exercises no_weights no_running
  feet_up it_easy sleep_in lie_in skip_the skip_gym lazy_day
`);
const STANDALONE_WORDS = createWordSet(`
  rest day days off active recovery full complete total or and a take the today nothing
`);

const listWords = (tokens) =>
  tokens.filter(({ type }) => type === 'word').map(({ value }) => value);

/** Tells whether the words after a day's label give the day off: "rest", "no gym", "feet up". */
export function describesRest(tokens) {
  const numberIndex = tokens.findIndex(({ type }) => type === 'number');
  const words = listWords(numberIndex < 0 ? tokens : tokens.slice(0, numberIndex));
  const index = words.findIndex(
    (word, position) => REST_WORDS.has(word) || REST_PAIRS.has(`${word} ${words[position + 1]}`),
  );
  if (index < 0 || index > MAX_LEAD_IN_WORDS || words[index - 1] === 'back') return false;
  if (
    /^(run|ride|jog|swim|spin|weights?|stretch|pause|squats?|with)$/.test(words[index + 1]) &&
    words[index] !== 'rest'
  )
    return false;
  if (words[index + 1] === 'pause') return false;
  // "Active recovery: 30 min walk" prescribes the walk, while "rest or a 30 min walk" offers it.
  return (
    numberIndex < 0 ||
    (index === 0 && words.length > 1 && words[0] !== 'recovery') ||
    words.includes('or')
  );
}

/** Tells whether a line is a rest day by itself: "Rest day", "OFF". */
export function isRestDayLine(tokens) {
  if (!STANDALONE_WORDS.has(tokens[0].value) || tokens[1]?.value === ':') return false;
  const endIndex = tokens.findIndex(
    ({ type, value }) => type !== 'word' && value !== '/' && value !== '&',
  );
  const words = listWords(endIndex < 0 ? tokens : tokens.slice(0, endIndex));
  const isComplete = words.length > 1 || listWords(tokens).length === 1;
  const hasNumber = tokens.some(({ type }) => type === 'number' || type === 'clock');
  return (
    isComplete &&
    (!hasNumber || words.includes('day')) &&
    words.every((word) => STANDALONE_WORDS.has(word) && word !== 'days') &&
    words.some((word) => word === 'rest' || word === 'off' || word === 'active')
  );
}
