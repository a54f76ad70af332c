import { ILLNESS_RULES, PAIN_RULES, SORENESS_RULES } from './healthTopics.js';
import { MOTIVATION_RULES, NUTRITION_RULES, OTHER_RULES, THANKS_RULES } from './lifestyleTopics.js';
import { MISSED_RULES, RESCHEDULE_RULES, TRAVEL_RULES } from './scheduleTopics.js';
import {
  FORM_RULES,
  PROGRESS_RULES,
  SWAP_RULES,
  TOO_EASY_RULES,
  TOO_HARD_RULES,
} from './trainingTopics.js';
import { URGENT_RULES } from './urgent/index.js';

/**
 * The rules of each topic. A rule is `{ weight, phrases, intent?, near?, requires?, minMatchCount?,
 * ignoresQualifiers? }`. A phrase counts only if `near` matches in the same clause, `requires`
 * matches anywhere in the messages, and at least `minMatchCount` of the phrases match.
 * A `weight` of 3 or more is clear evidence and one below 2 is a hint. `intent` selects the wording
 * within the topic. Between equal scores, the earlier topic and the earlier rule win.
 */
export const RULES_BY_TOPIC = {
  urgent: URGENT_RULES,
  pain: PAIN_RULES,
  illness: ILLNESS_RULES,
  missed: MISSED_RULES,
  travel: TRAVEL_RULES,
  reschedule: RESCHEDULE_RULES,
  swap: SWAP_RULES,
  nutrition: NUTRITION_RULES,
  'too-hard': TOO_HARD_RULES,
  'too-easy': TOO_EASY_RULES,
  soreness: SORENESS_RULES,
  motivation: MOTIVATION_RULES,
  progress: PROGRESS_RULES,
  form: FORM_RULES,
  thanks: THANKS_RULES,
  other: OTHER_RULES,
};
