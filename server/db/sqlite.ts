import { closeSync, existsSync, openSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';

import Sqlite from 'better-sqlite3';
import { CompiledQuery, Kysely, SqliteDialect, SqliteDriver } from 'kysely';
import type { DatabaseConnection, Driver, SqliteDatabase } from 'kysely';
import { LRUCache } from 'lru-cache';

import type { Sql, Tables } from './tables';

export const IN_MEMORY = ':memory:';

const RETRY_MS = 10;
const LONGEST_WAIT_MS = 300_000;

/** Waits for the write lock on a timer. SQLite's own busy wait would stop the whole thread. */
class PatientDriver extends SqliteDriver {
  override async beginTransaction(connection: DatabaseConnection): Promise<void> {
    for (let waited = 0; ; waited += RETRY_MS) {
      try {
        await connection.executeQuery(CompiledQuery.raw('begin immediate'));
        return;
      } catch (error) {
        const busy = error instanceof Sqlite.SqliteError && error.code.startsWith('SQLITE_BUSY');
        if (!busy || waited >= LONGEST_WAIT_MS) throw error;
        await sleep(RETRY_MS);
      }
    }
  }

  /**
   * After some errors, a full disk among them, SQLite has rolled back already. Its manual says to
   * roll back anyway and that a failure is harmless; passed on, it would hide the real error.
   */
  override async rollbackTransaction(connection: DatabaseConnection): Promise<void> {
    await super.rollbackTransaction(connection).catch(() => undefined);
  }
}

function withStatementCache(connection: Sqlite.Database): SqliteDatabase {
  const statements = new LRUCache<string, Sqlite.Statement>({
    max: 100,
    memoMethod: (text) => connection.prepare(text),
  });
  return { prepare: (text) => statements.memo(text), close: () => connection.close() };
}

/** Opens on first use, since Kysely closes only a connection that it has used. */
function kyselyOver(open: () => Sqlite.Database): Sql {
  const config = { database: async () => withStatementCache(open()) };
  const dialect = new SqliteDialect(config);
  dialect.createDriver = (): Driver => new PatientDriver(config);
  return new Kysely<Tables>({ dialect });
}

function openForWriting(file: string): Sqlite.Database {
  // For its owner's eyes only. SQLite gives the log files the same mode.
  if (file !== IN_MEMORY && !existsSync(file)) closeSync(openSync(file, 'a', 0o600));

  const connection = new Sqlite(file);
  connection.pragma('journal_mode = WAL');
  connection.pragma('synchronous = FULL');
  connection.pragma('journal_size_limit = 67108864');
  connection.pragma('foreign_keys = ON');
  connection.pragma('busy_timeout = 0');
  return connection;
}

/** A file gets two connections, so that a write which waits for the lock holds up no read. */
export function connectSqlite(file: string): { reader: Sql; writer: Sql } {
  const writer = kyselyOver(() => openForWriting(file));
  return { reader: file === IN_MEMORY ? writer : kyselyOver(() => new Sqlite(file)), writer };
}
