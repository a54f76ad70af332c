import { getCatalogue } from './catalogue.js';
import { findExercise } from './lookup.js';
import { findExerciseMentions } from './mentions.js';

// Patterns that train much the same muscles, for when every movement of a pattern is ruled out.
const RELATED_PATTERNS = {
  squat: ['lunge', 'bridge', 'hinge', 'knee-extension'],
  lunge: ['squat', 'bridge', 'hinge', 'knee-extension'],
  hinge: ['bridge', 'knee-flexion'],
  bridge: ['hinge', 'knee-flexion'],
  'knee-extension': ['squat', 'bridge'],
  'knee-flexion': ['hinge', 'bridge'],
  jump: ['hinge', 'bridge'],
  olympic: ['hinge', 'jump'],
  carry: ['core-stability'],
  'horizontal-push': ['fly', 'elbow-extension'],
  'vertical-push': ['shoulder-raise', 'elbow-extension'],
  fly: ['horizontal-push'],
  'shoulder-raise': ['upper-back'],
  'horizontal-pull': ['vertical-pull', 'upper-back'],
  'vertical-pull': ['horizontal-pull', 'upper-back'],
  'core-flexion': ['core-stability'],
  'core-rotation': ['core-stability'],
  conditioning: ['cardio'],
};

/**
 * Returns up to `limit` entries that can replace the exercise `name`, closest first.
 * `avoidJoint` is a joint to spare. `equipment` is what is at hand, as one value or a list;
 * movements that need none always qualify.
 */
export function suggestSwaps(name, { avoidJoint, equipment, limit = 3 } = {}) {
  const original = findExercise(name) ?? findExerciseMentions(name).at(-1);
  if (!original) return [];
  const availableEquipment = equipment ? ['none', equipment].flat() : null;
  const candidates = getCatalogue()
    .records.map((record) => record.entry)
    .filter((entry) => entry.id !== original.id && !entry.joints.includes(avoidJoint))
    .filter((entry) => !availableEquipment || availableEquipment.includes(entry.equipment));
  return [original.pattern, ...(RELATED_PATTERNS[original.pattern] ?? [])]
    .flatMap((pattern) => candidates.filter((entry) => entry.pattern === pattern))
    .slice(0, limit);
}
