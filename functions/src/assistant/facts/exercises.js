import { findExercise, findExerciseMentions, suggestSwaps } from '@chalkpost/domain/exercises';
import { compilePhrase } from '../classify/compilePhrase.js';

const PROPER_NAME =
  /^(?:[A-Z]{2}|[A-Z][- ]|Romanian|Bulgarian|Russian|Nordic|Swiss|Pallof|Arnold|Pendlay|Smith)/;
const UNCOUNTABLE_NAME = /(?:s|ing|deck|machine|fly|stand)$/;
const MAX_SWAP_CANDIDATES = 60;

const EQUIPMENT_BY_WORD = {
  barbell: 'barbell',
  rack: 'barbell',
  dumbbell: 'dumbbell',
  kettlebell: 'kettlebell',
  band: 'band',
  cable: 'cable',
  machine: 'machine',
};
const AVAILABLE_EQUIPMENT = compilePhrase(
  '(?:only|just|all i) (?:have|got|has|own)(?: [^.?]+)|(?:only|just) <equipment>',
);

/** The easier movement to learn first, by catalogue movement pattern. */
const REGRESSIONS = {
  squat: 'Bodyweight squat',
  lunge: 'Split squat',
  hinge: 'Glute bridge',
  bridge: 'Glute bridge',
  jump: 'Step-up',
  'knee-flexion': 'Hamstring walkout',
  'horizontal-push': 'Incline push-up',
  'vertical-push': 'Landmine press',
  'horizontal-pull': 'Chest-supported row',
  'vertical-pull': 'Band assisted pull-up',
  'core-stability': 'Dead bug',
  'core-flexion': 'Dead bug',
  conditioning: 'Step-up',
};

/** Returns an exercise `name` as a coach writes it inside a sentence: "Lunge" gives "lunges". */
export function formatExerciseName(name) {
  const inlineName = PROPER_NAME.test(name) ? name : name.toLowerCase();
  if (UNCOUNTABLE_NAME.test(name) || findExercise(name)?.pattern === 'cardio') return inlineName;
  return name.endsWith('ch') ? `${inlineName}es` : `${inlineName}s`;
}

function getMentionedName({ name, matchedText }, programExercises) {
  const writtenName = matchedText.toLowerCase().replace(/(?<!s)s$/, '');
  const namesVariant = (fullName) =>
    fullName
      .toLowerCase()
      .replace(/(?<!s)s$/, '')
      .endsWith(writtenName);
  // "Squats" means the goblet squat when that is the program's only squat.
  const programVariants = programExercises.filter((exercise) => namesVariant(exercise.name));
  if (programVariants.length === 1) return programVariants[0].name;
  return namesVariant(name) ? name.slice(-writtenName.length) : name;
}

/** Returns the catalogue entries named in `text`, each with a `label` to use in a sentence. */
export function findMentionedExercises(text, programExercises) {
  return findExerciseMentions(text).map((mention) => {
    const name = getMentionedName(mention, programExercises);
    return { ...(findExercise(name) ?? mention), name, label: formatExerciseName(name) };
  });
}

function formatSwap(entry) {
  if (!entry) return null;
  if (entry.pattern !== 'cardio') return formatExerciseName(entry.name);
  return `${entry.equipment === 'machine' ? 'the' : 'a'} ${entry.name.toLowerCase()}`;
}

/** Returns the label of a replacement for `exercise` that spares `joint`, or null. */
export function findJointFriendlySwap(exercise, joint) {
  return formatSwap(suggestSwaps(exercise.name, { avoidJoint: joint, limit: 1 })[0]);
}

/** Returns the label of a replacement that suits the equipment named in `normalizedText`, or null. */
export function findEquipmentSwap(exercise, normalizedText) {
  const availableText = normalizedText.match(AVAILABLE_EQUIPMENT)?.[0] ?? '';
  const equipment = Object.keys(EQUIPMENT_BY_WORD)
    .filter((word) => availableText.includes(word))
    .map((word) => EQUIPMENT_BY_WORD[word]);
  const isRestricted = equipment.length > 0 || /\b(?:home|hotel)\b/.test(normalizedText);
  const swaps = suggestSwaps(exercise.name, {
    equipment: isRestricted ? equipment : undefined,
    limit: MAX_SWAP_CANDIDATES,
  });
  const lacksBench = /\bbench/.test(normalizedText);
  return formatSwap(
    swaps.find(
      (swap) => swap.equipment !== exercise.equipment && !(lacksBench && /bench/i.test(swap.name)),
    ),
  );
}

export function findSimilarSwap(exercise) {
  const swaps = suggestSwaps(exercise.name, { limit: MAX_SWAP_CANDIDATES });
  // A client who wants to drop lunges is not offered another kind of lunge.
  const movementWord = exercise.id.split('-').at(-1);
  return formatSwap(swaps.find((swap) => !swap.id.endsWith(movementWord)) ?? swaps[0]);
}

export function findEasierSwap(exercise) {
  const name = REGRESSIONS[exercise.pattern];
  return name && findExercise(name)?.id !== exercise.id ? formatExerciseName(name) : null;
}
