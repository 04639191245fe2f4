import type { CompiledQuery } from 'kysely';

import { keyOf } from '@/core/collections';

import type { Flag } from '../db/columns';
import type { SchoolWrite } from '../db/database';
import type { Sql, Tables } from '../db/tables';
import { DAY_MS, instant } from '../db/time';
import { ApiError } from '../http/api-error';
import type { Services } from '../http/services';
import type { Caller } from './caller';
import { digest, newSecret } from './secrets';

export const SESSION_MS = 90 * DAY_MS;

type Standing = { disabled: Flag; withdrawn: Flag; active: Flag };
export type Session = Tables['sessions'] &
  Standing &
  Pick<Tables['schools'], 'sequence' | 'revision'>;

function sessionsQuery(sql: Sql, tokenHashes: string[]): CompiledQuery<Session> {
  return sql
    .selectFrom('sessions')
    .innerJoin('accounts', (join) =>
      join
        .onRef('accounts.schoolId', '=', 'sessions.schoolId')
        .onRef('accounts.id', '=', 'accountId'),
    )
    .innerJoin('schools', 'schools.id', 'sessions.schoolId')
    .selectAll('sessions')
    .select(['disabled', 'withdrawn', 'active', 'sequence', 'revision'])
    .where('tokenHash', 'in', tokenHashes)
    .compile();
}

export async function findSessions(sql: Sql, tokenHashes: string[]): Promise<Session[]> {
  return (await sql.executeQuery(sessionsQuery(sql, tokenHashes))).rows;
}

const singleQueries = new WeakMap<Sql, CompiledQuery<Session>>();

/** Every signed-in request asks this, so the query is built once. Its answer is never cached. */
async function findSession(sql: Sql, tokenHash: string): Promise<Session | undefined> {
  const query = singleQueries.get(sql) ?? sessionsQuery(sql, [tokenHash]);
  singleQueries.set(sql, query);
  return (await sql.executeQuery<Session>({ ...query, parameters: [tokenHash] })).rows[0];
}

export function refusalOf({ disabled, withdrawn, active }: Standing): ApiError | undefined {
  if (disabled || withdrawn) return new ApiError('account_disabled');
  return active ? undefined : new ApiError('school_inactive');
}

async function requireSession(sql: Sql, tokenHash: string, now: Date): Promise<Session> {
  const session = await findSession(sql, tokenHash);
  if (!session || session.lastUsedAt <= instant(now, -SESSION_MS))
    throw new ApiError('unauthenticated');
  const refusal = refusalOf(session);
  if (refusal) throw refusal;
  return session;
}

const beingNoted = new Set<string>();

/** Not awaited, since a read must not wait for the write lock. */
function noteUse({ db, log }: Services, { schoolId, tokenHash }: Session, now: Date): void {
  if (beingNoted.has(tokenHash)) return;
  beingNoted.add(tokenHash);
  db.writeSchool(schoolId, ({ sql }) =>
    sql
      .updateTable('sessions')
      .set({ lastUsedAt: instant(now) })
      .where('tokenHash', '=', tokenHash)
      .execute(),
  )
    .catch((err: unknown) => log.error({ err }, 'Could not note the use of a session'))
    .finally(() => beingNoted.delete(tokenHash));
}

export async function authenticate(services: Services, tokenHash: string): Promise<Caller> {
  const sql = services.db.reader;
  const now = services.now();
  const session = await requireSession(sql, tokenHash, now);
  if (session.lastUsedAt <= instant(now, -DAY_MS)) noteUse(services, session, now);

  const { schoolId, accountId, sequence, revision } = session;
  const remember: Caller['remember'] = (key, load) =>
    services.cache.remember(keyOf(schoolId, revision, ...key), load);
  return { sql, schoolId, accountId, tokenHash, sequence, now, remember };
}

/**
 * Runs a family's write under the school's lock. A load may have ended the session or the link while
 * the write waited, so the caller that it is handed is checked again and reads past the cache.
 */
export function writeAs<T>(
  { db, now }: Services,
  caller: Caller,
  work: (caller: Caller) => Promise<T>,
): Promise<T> {
  return db.writeSchool(caller.schoolId, async (write) => {
    const locked: Caller = { ...caller, ...write, now: now(), remember: (_key, load) => load() };
    await requireSession(write.sql, caller.tokenHash, locked.now);
    return work(locked);
  });
}

/** Returns the access token. */
export async function startSession(
  { sql, schoolId }: SchoolWrite,
  accountId: string,
  now: Date,
): Promise<string> {
  const token = newSecret();
  await sql
    .insertInto('sessions')
    .values({ tokenHash: digest(token), schoolId, accountId, lastUsedAt: instant(now) })
    .execute();
  return token;
}

export async function endSession({
  sql,
  tokenHash,
}: Pick<Caller, 'sql' | 'tokenHash'>): Promise<void> {
  await sql.deleteFrom('sessions').where('tokenHash', '=', tokenHash).execute();
}

/** Anyone may ask, so a hash that names no session takes no lock. */
export async function revokeSession({ db }: Services, tokenHash: string): Promise<void> {
  const session = await findSession(db.reader, tokenHash);
  if (session) await db.writeSchool(session.schoolId, ({ sql }) => endSession({ sql, tokenHash }));
}
