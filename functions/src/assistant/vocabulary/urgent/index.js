import { ALLERGY_RULES, BREATHING_RULES } from './airway.js';
import {
  CALF_RULES,
  CHEST_RULES,
  DIZZINESS_RULES,
  FAINTING_RULES,
  HEART_RULES,
} from './cardiac.js';
import { BLEEDING_RULES, INJURY_RULES } from './injury.js';
import { GENERAL_RULES, PREGNANCY_RULES, URINE_RULES } from './internal.js';
import {
  HEAD_INJURY_RULES,
  NEUROLOGICAL_RULES,
  NUMBNESS_RULES,
  SPINAL_RULES,
} from './neurological.js';
import { SELF_HARM_RULES } from './selfHarm.js';

/** When a message has several signs, the earliest intent here selects the advice. */
const RULES_BY_INTENT = {
  selfHarm: SELF_HARM_RULES,
  allergy: ALLERGY_RULES,
  chest: CHEST_RULES,
  heart: HEART_RULES,
  headInjury: HEAD_INJURY_RULES,
  fainting: FAINTING_RULES,
  breathing: BREATHING_RULES,
  spinal: SPINAL_RULES,
  neurological: NEUROLOGICAL_RULES,
  numbness: NUMBNESS_RULES,
  urine: URINE_RULES,
  pregnancy: PREGNANCY_RULES,
  bleeding: BLEEDING_RULES,
  calf: CALF_RULES,
  injury: INJURY_RULES,
  dizziness: DIZZINESS_RULES,
  general: GENERAL_RULES,
};

/**
 * Signs that call for medical help. The rules are generous on purpose: the trainer can delete a
 * needless warning, but may overlook a missing one.
 */
export const URGENT_RULES = Object.entries(RULES_BY_INTENT).flatMap(([intent, rules]) =>
  rules.map((rule) => ({ intent, weight: Infinity, ...rule })),
);
