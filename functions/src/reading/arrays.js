/** Splits `items` into consecutive groups; `startsGroup(item, index, currentGroup)` opens one. */
export function splitBefore(items, startsGroup) {
  const groups = [];
  items.forEach((item, index) => {
    if (index === 0 || startsGroup(item, index, groups.at(-1))) groups.push([]);
    groups.at(-1).push(item);
  });
  return groups;
}

/** `Map.groupBy`, which Node 20 lacks. */
export function groupBy(items, getKey) {
  const groups = new Map();
  for (const item of items) {
    const key = getKey(item);
    if (!groups.has(key)) groups.set(key, []);
    groups.get(key).push(item);
  }
  return groups;
}

/** Returns the distinct truthy `values` in order of first appearance. */
export function listDistinct(values) {
  return [...new Set(values.filter(Boolean))];
}

/** Returns the integers from `start` up to, but not including, `end`. */
export function listRange(start, end) {
  return Array.from({ length: end - start }, (_, offset) => start + offset);
}
