import { chunksOf, groupBy } from '@/core/collections';

import type { Caller } from '../auth/caller';
import { findSessions, refusalOf } from '../auth/sessions';
import { ROWS_PER_STATEMENT } from '../db/bulk';
import type { Services } from '../http/services';

const LOOK_EVERY_MS = 200;

type Waiter = Pick<Caller, 'schoolId' | 'accountId' | 'tokenHash'> & {
  /** The school's transactions up to this one hold nothing for the waiter. */
  sequence: number;
  wake: () => void;
};

/**
 * Wakes long polls. While any wait, one small query asks which schools have been written to, by any
 * process; only then does it look at who is concerned.
 */
export class EventWatcher {
  private readonly services: Services;
  private readonly waiters = new Set<Waiter>();
  private readonly timer = setInterval(() => this.look(), LOOK_EVERY_MS).unref();
  private looking: Promise<void> | undefined;
  private isClosed = false;

  constructor(services: Services) {
    this.services = services;
  }

  /** True when there is something to read or the session has ended; false when the wait is over. */
  wait({ schoolId, accountId, tokenHash, sequence }: Caller, over: AbortSignal): Promise<boolean> {
    if (over.aborted || this.isClosed) return Promise.resolve(false);
    return new Promise((resolve) => {
      const wake = (): void => {
        this.waiters.delete(waiter);
        over.removeEventListener('abort', wake);
        resolve(!over.aborted && !this.isClosed);
      };
      const waiter = { schoolId, accountId, tokenHash, sequence, wake };
      this.waiters.add(waiter);
      over.addEventListener('abort', wake);
    });
  }

  async close(): Promise<void> {
    this.isClosed = true;
    clearInterval(this.timer);
    for (const waiter of this.waiters) waiter.wake();
    await this.looking;
  }

  private look(): void {
    if (this.waiters.size === 0) return;
    this.looking ??= this.lookAtSchools()
      .catch((err: unknown) => this.services.log.error({ err }, 'Could not look for events'))
      .finally(() => (this.looking = undefined));
  }

  private async lookAtSchools(): Promise<void> {
    const bySchool = groupBy(this.waiters, (waiter) => waiter.schoolId);
    const schools = await this.services.db.reader
      .selectFrom('schools')
      .select(['id', 'sequence'])
      .where('id', 'in', [...bySchool.keys()])
      .execute();
    for (const { id, sequence } of schools) {
      const behind = bySchool.get(id)?.filter((waiter) => waiter.sequence < sequence) ?? [];
      for (const waiters of chunksOf(behind, ROWS_PER_STATEMENT))
        await this.catchUp(id, sequence, waiters);
    }
  }

  private async catchUp(schoolId: string, sequence: number, waiters: Waiter[]): Promise<void> {
    const sql = this.services.db.reader;
    const sessions = await findSessions(
      sql,
      waiters.map((waiter) => waiter.tokenHash),
    );
    const alive = new Set(
      sessions.filter((session) => !refusalOf(session)).map((session) => session.tokenHash),
    );
    const latest = await sql
      .selectFrom('events')
      .select((eb) => ['accountId', eb.fn.max('sequence').as('sequence')])
      .where('schoolId', '=', schoolId)
      .where('sequence', '>', Math.min(...waiters.map((waiter) => waiter.sequence)))
      .groupBy('accountId')
      .execute();
    const latestOf = new Map(latest.map((row) => [row.accountId, row.sequence]));

    for (const waiter of waiters) {
      const hasNews = (latestOf.get(waiter.accountId) ?? 0) > waiter.sequence;
      if (hasNews || !alive.has(waiter.tokenHash)) waiter.wake();
      else waiter.sequence = sequence;
    }
  }
}
