import { BENIGN_CLASSES } from './benignPhrases.js';
import { BODY_CLASSES } from './body.js';
import { EVERYDAY_CLASSES } from './everyday.js';
import { GRAMMAR_CLASSES } from './grammar.js';
import { RED_FLAG_CLASSES } from './redFlags.js';
import { SIGN_CLASSES } from './signs.js';
import { TRAINING_CLASSES } from './training.js';

/**
 * Each word class is a comma-separated list of phrases, in lower case and without apostrophes.
 * Within a phrase, `hurt*` is any inflection of the word, `left/right` is either word, and
 * `<joint>` is any phrase of that class.
 */
export const WORD_CLASSES = {
  ...GRAMMAR_CLASSES,
  ...BODY_CLASSES,
  ...SIGN_CLASSES,
  ...RED_FLAG_CLASSES,
  ...BENIGN_CLASSES,
  ...TRAINING_CLASSES,
  ...EVERYDAY_CLASSES,
};
