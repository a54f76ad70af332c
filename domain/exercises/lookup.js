import { getCatalogue, toCompactKey, toUnorderedKey } from './catalogue.js';
import { correctSpelling } from './spelling.js';
import { normalizeWords } from './words.js';

const EQUIPMENT_BY_WORD = new Map([
  ...['barbell', 'dumbbell', 'kettlebell', 'machine', 'cable', 'band'].map((word) => [word, word]),
  ['bodyweight', 'none'],
]);

function findBySpelling(words) {
  const { byCompactKey, byUnorderedKey } = getCatalogue();
  return byCompactKey.get(toCompactKey(words)) ?? byUnorderedKey.get(toUnorderedKey(words));
}

/** "Barbell bench press" is the bench press, since it names the entry's own equipment. */
function findWithoutOwnEquipment(words) {
  const equipmentWord = words.find((word) => EQUIPMENT_BY_WORD.has(word));
  if (!equipmentWord) return null;
  const entry = findBySpelling(words.filter((word) => word !== equipmentWord));
  return entry?.equipment === EQUIPMENT_BY_WORD.get(equipmentWord) ? entry : null;
}

function findByWords(words) {
  return findBySpelling(words) ?? findWithoutOwnEquipment(words);
}

/** Returns the catalogue entry that the whole of `name` stands for, or null. */
export function findExercise(name) {
  const words = normalizeWords(name);
  return findByWords(words) ?? findByWords(words.map(correctSpelling));
}
