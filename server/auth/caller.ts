import type { SchoolScope } from '../db/tables';

/** A signed-in account, as of the start of one request. */
export type Caller = SchoolScope & {
  accountId: string;
  tokenHash: string;
  /** The school's last committed transaction. */
  sequence: number;
  now: Date;
  /** Reuses what was loaded under the same key since the school's records last changed. */
  remember<T extends object>(key: readonly string[], load: () => Promise<T>): Promise<T>;
};
