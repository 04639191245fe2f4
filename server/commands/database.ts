import { closeSync, existsSync, openSync, readSync, statSync } from 'node:fs';
import path from 'node:path';

import { openDatabase, type Database, type DatabaseSource } from '../db/open';

export type DatabaseOptions = { database: string };

// From SQLite's file format.
const WRITE_VERSION_AT = 18;
const WITHOUT_LOG = 1;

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

/**
 * A backup's header says that it has no write-ahead log. A log beside it was left by the database
 * that it replaced, and SQLite would play it into the backup and damage it.
 */
function refuseStrayLog(file: string): void {
  const log = `${file}-wal`;
  if (!existsSync(file) || !statSync(log, { throwIfNoEntry: false })?.size) return;
  const header = Buffer.alloc(WRITE_VERSION_AT + 1);
  // Closing a file drops the process's locks on it, so this must come before SQLite opens it.
  const descriptor = openSync(file, 'r');
  readSync(descriptor, header);
  closeSync(descriptor);
  if (header[WRITE_VERSION_AT] === WITHOUT_LOG) {
    throw new Error(
      `${log} belongs to the database that this backup replaced, and would damage it. Move it and ${file}-shm away.`,
    );
  }
}

export async function withDatabase(
  source: DatabaseSource,
  work: (db: Database) => Promise<void>,
): Promise<void> {
  if ('file' in source) refuseStrayLog(source.file);
  const db = await openDatabase(source).catch((cause: unknown) => {
    throw new Error(`Cannot open ${describeSource(source)}`, { cause });
  });
  try {
    await work(db);
  } finally {
    await db.close();
  }
}
