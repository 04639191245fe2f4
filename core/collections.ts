export function* chunksOf<T>(items: readonly T[], size: number): Generator<T[]> {
  for (let start = 0; start < items.length; start += size) yield items.slice(start, start + size);
}

export type NonEmpty<T> = [T, ...T[]];

/** `Map.groupBy`, which Node 20 lacks. */
export function groupBy<T>(
  items: Iterable<T>,
  keyOf: (item: T) => string,
): Map<string, NonEmpty<T>> {
  const groups = new Map<string, NonEmpty<T>>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

export function byId<T extends { id: string }>(items: readonly T[]): Map<string, T> {
  return new Map(items.map((item) => [item.id, item]));
}

export function idsOf(items: readonly { id: string }[]): string[] {
  return items.map((item) => item.id);
}

/** One string for several fields. No stored text holds a NUL. */
export function keyOf(...parts: unknown[]): string {
  return parts.join('\0');
}

/** Compares two flat rows of one table. */
export function sameFields<T extends object>(a: T, b: T): boolean {
  for (const field in a) if (a[field] !== b[field]) return false;
  return true;
}

/** By code unit, so that the order is the same whatever the database's collation. */
export function compareText(a: string, b: string): number {
  return Number(a > b) - Number(a < b);
}

/** Works something out once for each value that is replaced, never changed in place. */
export function oncePer<Key extends object, Result>(
  work: (key: Key) => Result,
): (key: Key) => Result {
  const results = new WeakMap<Key, Result>();
  return (key) => {
    if (!results.has(key)) results.set(key, work(key));
    return results.get(key) as Result;
  };
}

/** The same for each text that goes with such a value, as each date goes with a diary. */
export function onceForEach<Key extends object, Result>(
  work: (key: Key, text: string) => Result,
): (key: Key, text: string) => Result {
  const resultsOf = oncePer<Key, Map<string, Result>>(() => new Map());
  return (key, text) => {
    const results = resultsOf(key);
    if (!results.has(text)) results.set(text, work(key, text));
    return results.get(text) as Result;
  };
}
