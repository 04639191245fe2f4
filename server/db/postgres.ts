import { Kysely, PostgresDialect, PostgresIntrospector, sql as raw } from 'kysely';
import pg from 'pg';

import type { Sql, Tables } from './tables';

const MIGRATION_LOCK = 7_246_651;

function pooled(url: string): Sql {
  const pool = new pg.Pool({ connectionString: url, max: 8, connectionTimeoutMillis: 10_000 });
  // A lost connection fails its query and is replaced. Left unheard, its event ends the process.
  const ignore = (): void => undefined;
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
  return new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });
}

/** Two pools, so that writes which wait for a lock cannot take every connection from reads. */
export function connectPostgres(url: string): { reader: Sql; writer: Sql } {
  return { reader: pooled(url), writer: pooled(url) };
}

export function isPostgres(sql: Sql): boolean {
  return sql.introspection instanceof PostgresIntrospector;
}

/** Makes servers that start together migrate one after the other. */
export async function lockForMigration(sql: Sql): Promise<void> {
  await raw`select pg_advisory_xact_lock(${MIGRATION_LOCK})`.execute(sql);
}
