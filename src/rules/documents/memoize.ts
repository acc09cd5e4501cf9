/**
 * Caches `format` by the key of its argument. A long document repeats the same dates, times and
 * rates, and each Intl call is slow. Create one per document, because the time zone can change.
 */
export function memoizeFormat<Value>(
  format: (value: Value) => string,
  getKey: (value: Value) => unknown = value => value,
): (value: Value) => string {
  const cache = new Map<unknown, string>();
  return value => {
    const key = getKey(value);
    const text = cache.get(key) ?? format(value);
    cache.set(key, text);
    return text;
  };
}
