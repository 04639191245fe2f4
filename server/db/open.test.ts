import { statSync } from 'node:fs';
import path from 'node:path';

import { sql } from 'kysely';
import { expect, it, vi } from 'vitest';

import { freshSource, POSTGRES_URL, runOnPostgres, temporaryFolder } from '../testing/database';
import { account } from '../testing/school';
import { emptyServer, oakServer } from '../testing/server';
import { openDatabase } from './open';

it('migrates once when several servers start together', async () => {
  const source = await freshSource();
  const servers = await Promise.all([1, 2, 3].map(() => emptyServer({ source })));
  for (const { db } of servers) {
    expect(await db.reader.selectFrom('schemaVersion').selectAll().execute()).toEqual([
      { version: 1 },
      { version: 2 },
    ]);
  }
});

it('refuses a database that a newer version has written', async () => {
  const { db } = await emptyServer();
  await db.write((trx) => trx.insertInto('schemaVersion').values({ version: 99 }).execute());
  await expect(openDatabase(db.source)).rejects.toThrow('newer School Diary');
});

it('keeps a SQLite file private, with a write-ahead log and durable commits', async () => {
  const file = path.join(temporaryFolder(), 'diary.db');
  const { db } = await emptyServer({ source: { file } });
  const { rows } = await db.write((trx) =>
    sql`select * from pragma_journal_mode, pragma_synchronous`.execute(trx),
  );
  expect(rows).toEqual([{ journal_mode: 'wal', synchronous: 2 }]);
  expect(statSync(file).mode & 0o077).toBe(0);
});

it("shares sessions between two servers, and a revocation reaches the other's next request", async () => {
  const { db, mother, school } = await oakServer();
  const elsewhere = (await emptyServer({ source: db.source })).client(mother.token);
  const read = () => elsewhere.outcome('GET', '/students/asha/diary?date=2027-01-11');
  expect(await read()).toBe('200');
  await school.load({ deleted: { links: [{ accountId: 'mother', studentId: 'asha' }] } });
  expect(await read()).toBe('403 access_denied');
  await school.load({ accounts: [account('mother', { disabled: true })] });
  expect(await read()).toBe('403 account_disabled');
  await school.load({ accounts: [account('mother', { disabled: false })] });
  await mother.post('/auth/sign-out');
  expect(await read()).toBe('401 unauthenticated');
});

it.runIf(POSTGRES_URL)('goes on after PostgreSQL drops its connections', async () => {
  const { db, mother } = await oakServer();
  const name = new URL((db.source as { url: string }).url).searchParams.get('application_name');
  await runOnPostgres(
    'select pg_terminate_backend(pid) from pg_stat_activity where application_name = $1',
    [name],
  );
  await vi.waitFor(() => mother.post('/remarks/r1/read'), { timeout: 10_000 });
  expect((await mother.get('/students/asha/remarks')).remarks[0].readAt).not.toBeNull();
});
