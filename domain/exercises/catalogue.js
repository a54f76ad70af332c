import { CONDITIONING_GROUPS } from './data/conditioning.js';
import { CORE_GROUPS } from './data/core.js';
import { HIP_GROUPS } from './data/hips.js';
import { LEG_GROUPS } from './data/legs.js';
import { PULL_GROUPS } from './data/pull.js';
import { PUSH_GROUPS } from './data/push.js';
import { normalizeWords } from './words.js';

const GROUPS = [LEG_GROUPS, HIP_GROUPS, PUSH_GROUPS, PULL_GROUPS, CORE_GROUPS, CONDITIONING_GROUPS];
const UNLOADED_EQUIPMENT = new Set(['none', 'band', 'bar', 'suspension']);

/**
 * A data row is `Name | equipment [kind] | alias, alias`, with a group's commonest rows first.
 * The id derives from the name and is stored with logged sets, so add an alias instead of renaming.
 */
function parseRow(row, { pattern, joints }) {
  const [name, traits, aliases] = row.split(' | ');
  const [equipment, writtenKind] = traits.split(' ');
  const kind = writtenKind ?? (UNLOADED_EQUIPMENT.has(equipment) ? 'bodyweight' : 'weighted');
  const spellings = [name, ...(aliases?.split(', ') ?? [])].map(normalizeWords);
  const entry = { id: spellings[0].join('-'), name, kind, equipment, pattern, joints };
  return { entry: Object.freeze(entry), spellings };
}

/** Ignores word breaks, so that "pull down" equals "pulldown". */
export function toCompactKey(words) {
  return words.join('');
}

/** Ignores word order, so that "incline DB press" equals "DB incline press". */
export function toUnorderedKey(words) {
  return [...words].sort().join(' ');
}

function buildCatalogue() {
  const records = GROUPS.flat().flatMap((group) =>
    group.rows
      .trim()
      .split('\n')
      .map((row) => parseRow(row, group)),
  );
  const byCompactKey = new Map();
  const byUnorderedKey = new Map();
  const vocabulary = new Set();
  for (const { entry, spellings } of records) {
    for (const words of spellings) {
      byCompactKey.set(toCompactKey(words), entry);
      // "Squat to press" and "press to squat" differ, so a direction keeps its order.
      if (!words.includes('to')) byUnorderedKey.set(toUnorderedKey(words), entry);
      words.forEach((word) => vocabulary.add(word));
      if (words.length === 2) vocabulary.add(toCompactKey(words));
    }
  }
  return { records, byCompactKey, byUnorderedKey, vocabulary };
}

let catalogue;

/** Builds the index on first use, to keep it out of the app's start-up. */
export function getCatalogue() {
  catalogue ??= buildCatalogue();
  return catalogue;
}
