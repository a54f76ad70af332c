import { findExercise } from './lookup.js';
import { findExerciseMentions } from './mentions.js';
import { LOWER_BODY_SWAPS } from './swapData/lowerBody.js';
import { UPPER_BODY_SWAPS } from './swapData/upperBody.js';
import { WHOLE_BODY_SWAPS } from './swapData/wholeBody.js';

/**
 * For each movement pattern, a list of catalogue names for each reason, the best first. `easier`
 * runs from hardest to easiest. A variant overrides lists for the exercises that `names` matches.
 */
const SWAPS_BY_PATTERN = { ...LOWER_BODY_SWAPS, ...UPPER_BODY_SWAPS, ...WHOLE_BODY_SWAPS };

// Rehabilitation drills and gymnastic skills have a purpose that their pattern doesn't share.
const REHABILITATION_DRILL =
  /quad|heel (?:slide|drop)|terminal|ankle|tibialis|ternal rotation|^neck|chin tuck|straight leg raise|psoas|kegel|pelvic|vacuum/;
const GYMNASTIC_SKILL = /lever|planche|crow pose|skin the cat|support hold/;

function listSwaps(original, reason) {
  const name = original.name.toLowerCase();
  if (REHABILITATION_DRILL.test(name) || GYMNASTIC_SKILL.test(name)) return [];
  const { variants = [], ...defaults } = SWAPS_BY_PATTERN[original.pattern] ?? {};
  const lists = { ...defaults, ...variants.find(({ names }) => names.test(name)) };
  return lists[reason]?.split(', ').map((swapName) => findExercise(swapName)) ?? [];
}

/**
 * Returns up to `limit` entries that can replace the exercise `name`, the best first. There may be
 * none. `reason` is `similar`, `easier`, or a sore joint such as `knee`.
 */
export function suggestSwaps(name, { reason = 'similar', limit = Infinity } = {}) {
  const original = findExercise(name) ?? findExerciseMentions(name).at(-1);
  if (!original) return [];
  const swaps = listSwaps(original, reason);
  const startIndex = reason === 'easier' ? swaps.findIndex(({ id }) => id === original.id) + 1 : 0;
  return swaps
    .slice(startIndex)
    .filter(({ id }) => id !== original.id)
    .slice(0, limit);
}
