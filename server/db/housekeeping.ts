import { SESSION_MS } from '../auth/sessions';
import type { Services } from '../http/services';
import { raiseWaitingRemarks } from '../records/events/waiting-remarks';
import { DAY_MS, HOUR_MS, instant } from './time';

const KEPT_MS = 30 * DAY_MS;

async function pruneExpired({ db, now: clock }: Services): Promise<void> {
  const now = clock();
  const expiries = [
    ['events', 'createdAt', KEPT_MS],
    ['sends', 'createdAt', KEPT_MS],
    ['sessions', 'lastUsedAt', SESSION_MS],
    ['signInAttempts', 'expiresAt', 0],
    ['googleFlows', 'expiresAt', 0],
  ] as const;
  for (const [table, column, ageMs] of expiries) {
    await db.write((sql) =>
      sql.deleteFrom(table).where(column, '<', instant(now, -ageMs)).execute(),
    );
  }
}

async function keepHouse(services: Services): Promise<void> {
  try {
    await pruneExpired(services);
    await raiseWaitingRemarks(services.db, services.now());
  } catch (err) {
    services.log.error({ err }, 'Housekeeping failed');
  }
}

/** Does what time alone calls for, now and then every hour. Returns the function that stops it. */
export function startHousekeeping(services: Services): () => Promise<void> {
  const run = (): Promise<void> => keepHouse(services);
  let running = run();
  const timer = setInterval(() => (running = running.then(run)), HOUR_MS).unref();
  return () => {
    clearInterval(timer);
    return running;
  };
}
