export { getExerciseKey } from './key.js';
export { findExercise } from './lookup.js';
export { findExerciseMentions, hasExerciseWord } from './mentions.js';
export { searchExercises } from './search.js';
export { suggestSwaps } from './swaps.js';
