const MAX_CACHE_SIZE = 50_000;

/** Caches the results of a pure function of primitives. The cache is emptied when it reaches MAX_CACHE_SIZE. */
export function memoize<Arguments extends (string | number)[], Result>(
  compute: (...values: Arguments) => Result,
): (...values: Arguments) => Result {
  const cache = new Map<unknown, Result>();
  return (...values) => {
    const cacheKey = values.length === 1 ? values[0] : values.join("|");
    let result = cache.get(cacheKey);
    if (result === undefined) {
      if (cache.size >= MAX_CACHE_SIZE) cache.clear();
      result = compute(...values);
      cache.set(cacheKey, result);
    }
    return result;
  };
}
