/** Reads each value once. A year's attendance repeats some 200 dates 2,000 times each. */
export function remembering<Value, Result>(
  read: (value: Value) => Result,
): (value: Value) => Result {
  const known = new Map<Value, Result>();
  return (value) => known.get(value) ?? (known.set(value, read(value)).get(value) as Result);
}
