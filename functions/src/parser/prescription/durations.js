import { DOUBTS } from '../doubts.js';
import { getAmount } from './items.js';

const MIN_LIKELY_REST_SECONDS = 30;
const MAX_LIKELY_REST_SECONDS = 300;

/**
 * Decides what a time means for sets that already have reps, a time or a distance:
 * a rest ("3x10, 90s"), dumbbells ("3x10 25s") or a remark ("3x10, hold 2s").
 */
export function readExtraDuration(item, group, traits) {
  const seconds = getAmount(item) * item.factor;
  if (item.isCue || item.isWeak || item.label) return { role: 'remark' };
  const mayBeRest =
    seconds >= MIN_LIKELY_REST_SECONDS && seconds <= MAX_LIKELY_REST_SECONDS && seconds % 15 === 0;
  const mayBeDumbbells =
    item.spelling === 's' &&
    traits.isDumbbell &&
    !group.load &&
    !group.seconds &&
    !group.meters &&
    seconds >= 10;
  if (mayBeDumbbells && !(mayBeRest && group.reps)) return { role: 'load' };
  if (mayBeDumbbells && seconds < 60 && item.joiner === ' ')
    return { role: 'load', doubt: DOUBTS.loadOrTime };
  if (mayBeRest && group.sets && !group.meters && item.link !== 'at') return { role: 'rest' };
  return { role: group.meters || seconds < 10 || item.isBracketed ? 'remark' : 'unexplained' };
}
