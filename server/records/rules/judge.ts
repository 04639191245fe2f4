import type { Load } from '../context';
import type { AccessChanges } from '../report/access';
import { judgeDates } from './dates';
import { judgeDomains } from './domains';
import { judgeOpenedSlots } from './groups';
import { judgeIdentities } from './identities';
import { judgeIds } from './ids';
import { judgeLessons } from './lessons';
import { judgeLinks } from './links';
import { judgeOmissions } from './omissions';
import { judgeSlots } from './slots';
import { judgeStoredEntries } from './stored-entries';
import { judgeLateEntries, judgeStrayEntries } from './stray-entries';
import { judgeYears } from './years';

type Rule = (load: Load, access: AccessChanges) => void | Promise<void>;

const RULES: Rule[] = [
  judgeIds,
  judgeIdentities,
  judgeLinks,
  judgeOmissions,
  judgeOpenedSlots,
  judgeStoredEntries,
  judgeStrayEntries,
  judgeLateEntries,
  judgeSlots,
  judgeYears,
  judgeDates,
  judgeLessons,
  judgeDomains,
];

/**
 * Throws `RecordsError` if the plan is surely not what the school means. The rules look at what
 * changes, so a row that repeats its stored record cannot stop a nightly export.
 */
export async function judgePlan(load: Load, access: AccessChanges): Promise<void> {
  for (const rule of RULES) await rule(load, access);
  load.problems.throwIfAny();
}
