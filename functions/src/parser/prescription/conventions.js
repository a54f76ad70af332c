import { getAmount } from './items.js';

function classifyProduct(first, second, third) {
  const [left, middle] = [getAmount(first), getAmount(second)];
  const startsWithLoad = first.role === 'load' || (!first.role && left > 30);
  if (second.role) return null;
  if (third?.isChained && startsWithLoad) {
    const right = getAmount(third);
    if (third.role || middle > 6 === right > 6) return null;
    return middle > 6 ? 'repsAfterLoad' : 'setsAfterLoad';
  }
  if (startsWithLoad) return 'loadFirst';
  if (first.role) return null;
  if (left <= 6 && middle > left) return 'setsFirst';
  if (left >= 6 && middle <= 5 && middle > 1) return left >= 10 ? 'highRepsFirst' : 'repsFirst';
  return null;
}

/**
 * Learns a writer's habits from the unambiguous lines, to settle the ambiguous ones: someone who
 * writes "15x3" also means three sets by "8x3". `drafts` are the `{ items, traits }` of exercises.
 */
export function detectConventions(drafts) {
  const counts = new Map();
  const count = (habit) => counts.get(habit) ?? 0;
  const record = (habit) => counts.set(habit, count(habit) + 1);
  for (const { items, traits } of drafts) {
    items.forEach((item, index) => {
      if (!item.isChained && items[index + 1]?.link === 'times' && items[index + 1].isChained) {
        record(classifyProduct(item, items[index + 1], items[index + 2]));
      }
      if (item.link !== 'at' || item.role) return;
      if (getAmount(item) > 10) record('loadAfterAt');
      else if (traits.isBarbell) record('effortAfterAt');
    });
  }
  const repsFirstCount = count('highRepsFirst') + count('repsFirst');
  return {
    isRepsFirst:
      count('highRepsFirst') > 0 && repsFirstCount > 1 && repsFirstCount > 2 * count('setsFirst'),
    isLoadFirst: count('loadFirst') > 2 * count('setsFirst'),
    isSetsAfterLoad: count('setsAfterLoad') > count('repsAfterLoad'),
    isRepsAfterLoad: count('repsAfterLoad') > count('setsAfterLoad'),
    ratesEffortWithAt: count('effortAfterAt') > 0,
    isMostlyWeighted: drafts.filter(({ traits }) => traits.isWeighted).length > drafts.length / 3,
    loadsWithAt: count('loadAfterAt') > 0,
  };
}
