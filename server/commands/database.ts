import { existsSync } from 'node:fs';
import path from 'node:path';

import { openDatabase, type Database, type DatabaseSource } from '../db/open';

export type DatabaseOptions = { database: string };

export function sourceOf({ database }: DatabaseOptions): DatabaseSource {
  if (/^postgres(ql)?:\/\//.test(database)) return { url: database };
  // A mistyped address must not become a new, empty SQLite file.
  if (!database || /:\/\/|^\w{2,}[:=]/.test(database)) {
    throw new Error('The database must be a file, or an address that starts with postgres://.');
  }
  return { file: path.resolve(database) };
}

/** For commands that would only mislead if they made an empty database in the wrong folder. */
export function existingSourceOf(options: DatabaseOptions): DatabaseSource {
  const source = sourceOf(options);
  if ('file' in source && !existsSync(source.file)) {
    throw new Error(
      `There is no database at ${source.file}. Name it with --database, or enrol a school first.`,
    );
  }
  return source;
}

/** Never the address itself, which may hold a password. */
export function describeSource(source: DatabaseSource): string {
  return 'file' in source ? source.file : 'PostgreSQL';
}

export async function withDatabase(
  source: DatabaseSource,
  work: (db: Database) => Promise<void>,
): Promise<void> {
  const db = await openDatabase(source).catch((cause: unknown) => {
    throw new Error(`Cannot open ${describeSource(source)}`, { cause });
  });
  try {
    await work(db);
  } finally {
    await db.close();
  }
}
