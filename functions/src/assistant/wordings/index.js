import { buildOtherWording, buildThanksWording } from './conversation.js';
import { buildTooEasyWording, buildTooHardWording } from './difficulty.js';
import { buildMotivationWording, buildProgressWording } from './encouragement.js';
import { buildFormWording } from './form.js';
import { buildIllnessWording, buildPainWording, buildSorenessWording } from './health.js';
import { buildNutritionWording } from './nutrition.js';
import { buildMissedWording, buildRescheduleWording, buildTravelWording } from './schedule.js';
import { buildSwapWording } from './swap.js';
import { buildUrgentWording } from './urgent.js';

/**
 * Each builder takes `(facts, intent)` and returns `{ openers, advice?, closers?, aside? }`. The
 * three lists hold alternatives. `aside` stands in for `advice` when the topic is not the leading one.
 */
export const WORDING_BUILDERS = {
  urgent: buildUrgentWording,
  pain: buildPainWording,
  soreness: buildSorenessWording,
  illness: buildIllnessWording,
  missed: buildMissedWording,
  reschedule: buildRescheduleWording,
  swap: buildSwapWording,
  'too-easy': buildTooEasyWording,
  'too-hard': buildTooHardWording,
  form: buildFormWording,
  progress: buildProgressWording,
  motivation: buildMotivationWording,
  nutrition: buildNutritionWording,
  travel: buildTravelWording,
  thanks: buildThanksWording,
  other: buildOtherWording,
};
