/** Returns how often each value occurs, in order of first occurrence. */
export function countOccurrences<Value>(values: readonly Value[]): Map<Value, number> {
  const counts = new Map<Value, number>();
  for (const value of values) {
    counts.set(value, (counts.get(value) ?? 0) + 1);
  }
  return counts;
}

/** Returns, for each key, its highest count in any of `countMaps`. */
export function mergeMaxCounts<Key>(countMaps: Iterable<Map<Key, number>>): Map<Key, number> {
  const maxCounts = new Map<Key, number>();
  for (const counts of countMaps) {
    counts.forEach((count, key) => maxCounts.set(key, Math.max(count, maxCounts.get(key) ?? 0)));
  }
  return maxCounts;
}
