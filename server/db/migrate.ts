import { sql as raw } from 'kysely';

import { accountsV2 } from './migrations/accounts-v2';
import { eventsV2 } from './migrations/events-v2';
import { firstTables } from './migrations/first-tables';
import { recordsV2 } from './migrations/records-v2';
import { stampsV2 } from './migrations/stamps-v2';
import type { Sql } from './tables';

/** A statement that both databases run, or code for what SQL cannot work out. */
type Step = string | ((sql: Sql) => Promise<void>);

/** Append only. */
const MIGRATIONS: Step[][] = [firstTables, [...recordsV2, ...accountsV2, ...eventsV2, ...stampsV2]];

/**
 * Runs inside the caller's transaction. Kysely's migrator uses none on SQLite, where a crash would
 * then leave half a schema.
 */
export async function migrate(sql: Sql): Promise<void> {
  await raw`create table if not exists "schemaVersion" (version integer primary key)`.execute(sql);
  const applied = await sql.selectFrom('schemaVersion').select('version').execute();
  if (applied.length > MIGRATIONS.length) {
    throw new Error('This database was written by a newer School Diary. Upgrade to open it.');
  }

  for (const [index, steps] of MIGRATIONS.entries()) {
    if (index < applied.length) continue;
    for (const step of steps)
      await (typeof step === 'string' ? raw.raw(step).execute(sql) : step(sql));
    await sql
      .insertInto('schemaVersion')
      .values({ version: index + 1 })
      .execute();
  }
}
