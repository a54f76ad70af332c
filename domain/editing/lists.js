// Immutable operations on arrays of objects that have an `id`.

export function findIndexById(items, id) {
  return items.findIndex((item) => item.id === id);
}

export function replaceById(items, id, getNext) {
  return items.map((item) => (item.id === id ? getNext(item) : item));
}

export function removeById(items, id) {
  return items.filter((item) => item.id !== id);
}

/** Inserts the array `getNewItems(item)` after the item with `id`. */
export function insertAfterId(items, id, getNewItems) {
  return items.flatMap((item) => (item.id === id ? [item, ...getNewItems(item)] : [item]));
}

/** Moves an item by `offset` positions. A move past either end returns `items` unchanged. */
export function moveById(items, id, offset) {
  const fromIndex = findIndexById(items, id);
  const toIndex = fromIndex + offset;
  if (toIndex < 0 || toIndex >= items.length) return items;
  const otherItems = removeById(items, id);
  return [...otherItems.slice(0, toIndex), items[fromIndex], ...otherItems.slice(toIndex)];
}
