import { DiskFullError, isDiskFull } from './disk-full';
import { connectPostgres } from './postgres';
import { connectSqlite, IN_MEMORY } from './sqlite';
import type { SchoolScope, Sql } from './tables';
import { Turns } from './turns';

export type DatabaseSource = { file: string } | { url: string };

/** A transaction that holds one school's lock. */
export type SchoolWrite = SchoolScope & { sequence: number };

export class NotEnrolledError extends Error {
  constructor(schoolId: string) {
    super(`No school is enrolled with the id "${schoolId}".`);
  }
}

export class Database {
  readonly source: DatabaseSource;
  /** For reads outside a transaction. Inside one, use only the `sql` that it is handed. */
  readonly reader: Sql;
  private readonly writer: Sql;
  private readonly schoolTurns = new Turns();

  constructor(source: DatabaseSource) {
    const { reader, writer } =
      'url' in source ? connectPostgres(source.url) : connectSqlite(source.file);
    this.source = source;
    this.reader = reader;
    this.writer = writer;
  }

  /** Whether no other connection can reach this database. */
  get inMemory(): boolean {
    return 'file' in this.source && this.source.file === IN_MEMORY;
  }

  async write<T>(work: (sql: Sql) => Promise<T>): Promise<T> {
    try {
      return await this.writer.transaction().execute(work);
    } catch (error) {
      throw isDiskFull(error) ? new DiskFullError(error) : error;
    }
  }

  /**
   * Every change to a school's data goes through here. Counting up `sequence` locks the school's
   * row, so its writes run one at a time across all processes and commit in the order of their
   * numbers: a cursor over those numbers can skip nothing. Taking turns first means that a school
   * whose lock is held for long ties up one connection.
   */
  writeSchool<T>(schoolId: string, work: (write: SchoolWrite) => Promise<T>): Promise<T> {
    return this.schoolTurns.take(schoolId, () =>
      this.write(async (sql) => {
        const { sequence } = await sql
          .updateTable('schools')
          .set((eb) => ({ sequence: eb('sequence', '+', 1) }))
          .where('id', '=', schoolId)
          .returning('sequence')
          .executeTakeFirstOrThrow(() => new NotEnrolledError(schoolId));
        return work({ sql, schoolId, sequence });
      }),
    );
  }

  async close(): Promise<void> {
    await this.schoolTurns.drained();
    for (const sql of new Set([this.reader, this.writer])) await sql.destroy();
  }
}
