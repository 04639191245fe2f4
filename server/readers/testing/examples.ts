import { readdirSync, readFileSync } from 'node:fs';

const folder = new URL('../../../examples/csv/', import.meta.url);

/** The text of each example CSV file, by name. */
export const examples = Object.fromEntries(
  readdirSync(folder).map((name) => [name, readFileSync(new URL(name, folder), 'utf8')]),
);
