import { suggestSwaps } from '@chalkpost/domain/exercises';
import { formatExerciseName } from './exercises.js';

const EQUIPMENT_KINDS = ['barbell', 'dumbbell', 'kettlebell', 'band', 'cable', 'machine'];
const HOME_EQUIPMENT = ['dumbbell', 'band'];
const AVAILABLE_EQUIPMENT = /\b(?:only|just|all i) (?:(?:have|got|has|own) [^.?]+|\w+)/;
const NO_EQUIPMENT = /\b(?:park|garden|beach|(?:no|without|any) (?:equipment|kit|weights))\b/;

/** One missing machine says nothing about the others. A client with no bar is not in a gym. */
const MISSING_EQUIPMENT = { none: [], machine: [], bar: ['bar', 'cable', 'machine'] };

/** What the client's words rule out, beyond the one piece of equipment that the catalogue lists. */
const CONSTRAINTS = [
  { mention: /bench/, excludedNames: /bench|thrust|supported/i },
  { mention: /\bbars?\b|nowhere/, excludedNames: /pull-up/ },
  { mention: /\b(?:box|step)/, excludedNames: /Step-up/ },
  { mention: /ceiling/, excludedNames: /^(?!Seated)/ },
  { mention: /jumping|neighbou?r|nois[ey]|quiet|impact/, excludedNames: /jump|knees|jog/i },
];

function listAvailableEquipment(normalizedText) {
  const availableText = normalizedText.match(AVAILABLE_EQUIPMENT)?.[0] ?? '';
  const equipment = EQUIPMENT_KINDS.filter((kind) => availableText.includes(kind));
  if (equipment.length > 0 || NO_EQUIPMENT.test(normalizedText)) return equipment;
  return /\b(?:home|hotel|garage|machines)\b/.test(normalizedText) ? HOME_EQUIPMENT : null;
}

function listFeasibleSwaps(exercise, reason, normalizedText) {
  const available = listAvailableEquipment(normalizedText);
  const constraints = CONSTRAINTS.filter(({ mention }) => mention.test(normalizedText));
  return suggestSwaps(exercise.name, { reason })
    .filter(({ equipment }) => !available || ['none', ...available].includes(equipment))
    .filter(({ name }) => !constraints.some(({ excludedNames }) => excludedNames.test(name)));
}

function selectSwap(exercise, reason, normalizedText) {
  if (reason !== 'equipment') return listFeasibleSwaps(exercise, reason, normalizedText)[0];
  const missingEquipment = MISSING_EQUIPMENT[exercise.equipment] ?? [exercise.equipment];
  return listFeasibleSwaps(exercise, 'similar', normalizedText).find(
    ({ equipment }) => !missingEquipment.includes(equipment),
  );
}

/**
 * Returns the label of a replacement for `exercise` that suits the place and equipment named in
 * `normalizedText`, or null. `reason` is `equipment`, `similar`, `easier` or a sore joint.
 */
export function findSwapLabel(exercise, reason, normalizedText) {
  const swap = selectSwap(exercise, reason, normalizedText);
  if (!swap) return null;
  const isCardioMachine = swap.pattern === 'cardio' && swap.equipment === 'machine';
  return `${isCardioMachine ? 'the ' : ''}${formatExerciseName(swap.name)}`;
}
