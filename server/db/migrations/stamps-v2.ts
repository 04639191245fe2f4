import { sql as raw } from 'kysely';

import { isPostgres } from '../postgres';
import type { Sql } from '../tables';

async function stampStoredEntries(sql: Sql): Promise<void> {
  const random = isPostgres(sql) ? raw`floor(random() * 1073741824)` : raw`random() & 1073741823`;
  await raw`update entries set stamp = ${random}`.execute(sql);
}

export const stampsV2 = [
  'alter table entries add column stamp integer not null default 0',
  stampStoredEntries,
];
