/** Indexes a table by a unique key. With a repeated key, either row's figures could be wrong. */
export function indexRows<Value>(filePath: string, entries: [string, Value][]): Map<string, Value> {
  const values = new Map<string, Value>();
  for (const [key, value] of entries) {
    if (values.has(key)) throw new Error(`${filePath} has more than one row for ${key}`);
    values.set(key, value);
  }
  return values;
}
