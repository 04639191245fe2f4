import { SESSION_MS } from '../auth/sessions';
import type { Services } from '../http/services';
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

/** Deletes what has expired, now and then every hour. Returns the function that stops it. */
export function startHousekeeping(services: Services): () => Promise<void> {
  const prune = (): Promise<void> =>
    pruneExpired(services).catch((err: unknown) =>
      services.log.error({ err }, 'Housekeeping failed'),
    );
  let running = prune();
  const timer = setInterval(() => (running = running.then(prune)), HOUR_MS).unref();
  return () => {
    clearInterval(timer);
    return running;
  };
}
