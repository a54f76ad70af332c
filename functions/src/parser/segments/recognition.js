import { findExercise, findExerciseMentions } from '@chalkpost/domain/exercises';

const MAX_CACHE_SIZE = 5000;
const cache = new Map();

/** Looks `text` up in the catalogue: the `entry` that it names as a whole, and its `mentions`. */
export function recognizeExercise(text) {
  let result = cache.get(text);
  if (!result) {
    const entry = findExercise(text);
    result = { entry, mentions: entry ? [] : findExerciseMentions(text) };
    if (cache.size >= MAX_CACHE_SIZE) cache.clear();
    cache.set(text, result);
  }
  return result;
}
