export function getSum(values) {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Returns the value at each of `fractions` (0 to 1) of the sorted, non-empty `values`. */
export function getQuantiles(values, fractions) {
  const sortedValues = new Float64Array(values).sort();
  return fractions.map((fraction) => sortedValues[Math.round(fraction * (values.length - 1))]);
}

export function getMedian(values) {
  return getQuantiles(values, [0.5])[0];
}

/** Returns the first item with the highest `getScore(item)`, or undefined for no items. */
export function findMaximum(items, getScore) {
  const scores = items.map(getScore);
  return items[scores.indexOf(Math.max(...scores))];
}
