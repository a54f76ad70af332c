import { findExercise, findExerciseMentions, suggestSwaps } from '@chalkpost/domain/exercises';

const PROPER_NOUN = /Romanian|Bulgarian|Russian|Turkish|Nordic|Swiss|Pallof|Arnold|Pendlay|Smith/;
const UNCOUNTABLE_NAME = /(?:s|(?<!sw)ing|bench|deck|machine|stand|rope|in place)$/;
const MAX_SWAP_CANDIDATES = 60;

const EQUIPMENT_KINDS = ['barbell', 'dumbbell', 'kettlebell', 'band', 'cable', 'machine'];
/** What the client's words rule out, beyond the one piece of equipment that the catalogue lists. */
const CONSTRAINTS = [
  { mention: /bench|incline|decline/, excludedNames: /bench|incline|decline/i },
  { mention: /(?:pull|chin) ?up/, excludedNames: /(?:pull|chin)-up/i },
  { mention: /ceiling/, excludedNames: /^(?!Seated)/ },
  {
    mention: /jump|neighbou?r|nois[ey]|quiet|impact/,
    excludedNames: /jump|hop|skip|bound|under|knees|kick/i,
  },
];
const HOME_EQUIPMENT = ['dumbbell', 'band'];
const AVAILABLE_EQUIPMENT = /\b(?:only|just|all i) (?:(?:have|got|has|own) [^.?]+|\w+)/;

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
  const inlineName = name.replace(/\b[A-Z][a-z]+/g, (word) =>
    PROPER_NOUN.test(word) ? word : word.toLowerCase(),
  );
  if (UNCOUNTABLE_NAME.test(name) || findExercise(name)?.pattern === 'cardio') return inlineName;
  return /(?:ch|fly)$/i.test(name) ? `${inlineName}es` : `${inlineName}s`;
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

/** Returns the label of a light replacement for `exercise` that spares `joint`, or null. */
export function findJointFriendlySwap(exercise, joint) {
  // If the catalogue does not list `joint` for this exercise, it cannot tell what spares it either.
  if (!exercise.joints.includes(joint)) return null;
  const swaps = suggestSwaps(exercise.name, { avoidJoint: joint });
  return formatSwap(swaps.find(({ equipment }) => equipment !== 'barbell'));
}

function getAvailableEquipment(normalizedText) {
  const availableText = normalizedText.match(AVAILABLE_EQUIPMENT)?.[0] ?? '';
  const equipment = EQUIPMENT_KINDS.filter((kind) => availableText.includes(kind));
  if (equipment.length > 0) return equipment;
  return /\b(?:home|hotel)\b/.test(normalizedText) ? HOME_EQUIPMENT : undefined;
}

function listFeasibleSwaps(exercise, normalizedText) {
  const equipment = getAvailableEquipment(normalizedText);
  const constraints = CONSTRAINTS.filter(({ mention }) => mention.test(normalizedText));
  return suggestSwaps(exercise.name, { equipment, limit: MAX_SWAP_CANDIDATES }).filter(
    ({ name }) => !constraints.some(({ excludedNames }) => excludedNames.test(name)),
  );
}

/** Returns the label of a replacement that suits the equipment named in `normalizedText`, or null. */
export function findEquipmentSwap(exercise, normalizedText) {
  const swaps = listFeasibleSwaps(exercise, normalizedText);
  return formatSwap(swaps.find((swap) => swap.equipment !== exercise.equipment));
}

export function findSimilarSwap(exercise, normalizedText) {
  const swaps = listFeasibleSwaps(exercise, normalizedText);
  // A client who wants to drop lunges is not offered another kind of lunge.
  const movementWord = exercise.id.split('-').at(-1);
  return formatSwap(swaps.find((swap) => !swap.id.endsWith(movementWord)) ?? swaps[0]);
}

export function findEasierSwap(exercise) {
  const name = REGRESSIONS[exercise.pattern];
  return name && findExercise(name)?.id !== exercise.id ? formatExerciseName(name) : null;
}
