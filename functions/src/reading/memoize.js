const MAX_CACHE_SIZE = 10_000;

/** Caches `compute(text)`, since layout detection asks about the same few cells many times. */
export function memoize(compute) {
  const cache = new Map();
  return (text) => {
    if (cache.size > MAX_CACHE_SIZE) cache.clear();
    if (!cache.has(text)) cache.set(text, compute(text));
    return cache.get(text);
  };
}
