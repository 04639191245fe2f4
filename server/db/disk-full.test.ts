import { sql as raw } from 'kysely';
import { expect, it } from 'vitest';

import { POSTGRES_URL } from '../testing/database';
import { entry } from '../testing/school';
import { entryIds, oakServer } from '../testing/server';
import type { Database } from './database';

// SQLite takes a limit below its size as "no larger than now".
const [FILL, FREE] = POSTGRES_URL
  ? [
      `create function refuse() returns trigger language plpgsql as 'begin raise disk_full; end';
       create trigger filled before insert on entries execute function refuse()`,
      'drop trigger filled on entries',
    ]
  : ['pragma max_page_count = 1', 'pragma max_page_count = 1000000'];

const run = (db: Database, statement: string) => db.write((sql) => raw.raw(statement).execute(sql));

// SQLite's limit holds for one connection, so it cannot reach a worker's.
it.each(POSTGRES_URL ? [5, 50] : [5])(
  'says that the disk is full, and loads the %i entries once it is not',
  async (length) => {
    const { db, school, mother } = await oakServer();
    const entries = Array.from({ length }, (_, i) =>
      entry({ id: `n${i}`, topic: 'Long. '.repeat(1500) }),
    );
    await run(db, FILL);
    const { outcome, body } = await school.call('PUT', '/school/records', { entries });
    expect(outcome).toBe('500 server_error');
    expect(body.message).toMatch(/disk is full.*not saved/);
    expect(await entryIds(mother, 'asha', 'month=2027-01')).toEqual(['e1']);

    await run(db, FREE);
    await school.load({ entries });
    expect(await entryIds(mother, 'asha', 'month=2027-01')).toHaveLength(length + 1);
  },
);

it.skipIf(POSTGRES_URL)('says so too when SQLite has ended the transaction by itself', async () => {
  const { db } = await oakServer();
  await run(db, FILL);
  const grow = `update or rollback schools set details = zeroblob(1000000) where id = 'oak'`;
  await expect(run(db, grow)).rejects.toThrow(/disk is full/);
});
