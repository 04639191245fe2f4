import { findAll } from '../../db/bulk';
import type { Load } from '../context';
import type { Omission } from '../plan/plan';
import { listed } from '../problems';

export const HANDFUL = 5;
export const CONFIRM_MANY =
  'If the file is right, add --withdraw-many (over HTTP, withdrawMany=true)';

export function isMany(count: number, total: number): boolean {
  return count > Math.max(HANDFUL, total / 10);
}

function isMost(count: number, total: number): boolean {
  return count > Math.max(HANDFUL, total / 2);
}

/**
 * A file that was cut off is shorter than what is stored, which a new intake or a new timetable is
 * not. Another school's roll may be as long, but keeps few of the people.
 */
function isMass({ list, leftOut, stored, added, expected }: Omission): boolean {
  if (list !== 'slots' && isMost(leftOut.length, stored)) return true;
  return isMany(leftOut.length - Math.max(added, expected), stored);
}

/** The roll itself, saved under the name of the deletions, would erase the school. */
async function judgeDeletions(load: Load, list: 'students' | 'accounts'): Promise<void> {
  const deleted = load.plan[list].removed.filter(({ withdrawn }) => !withdrawn);
  if (deleted.length <= HANDFUL || load.intent.withdrawMany) return;
  const stored = (await findAll(load, list)).filter(({ withdrawn }) => !withdrawn).length;
  if (!isMost(deleted.length, stored)) return;
  const names = listed(
    deleted.map((record) => ('name' in record ? record.name : record.displayName)),
  );
  const cause = `Would erase ${deleted.length} of the ${stored} stored ${list} for good: ${names}`;
  load.problems.add(`deleted.${list}`, null, null, `${cause}. ${CONFIRM_MANY}`);
}

export async function judgeOmissions(load: Load): Promise<void> {
  const { plan, intent, problems } = load;
  await judgeDeletions(load, 'students');
  await judgeDeletions(load, 'accounts');
  for (const omission of plan.omissions) {
    const { list, leftOut, stored, isWithdrawn } = omission;
    const share = `${leftOut.length} of the ${stored} stored ${list}`;
    const names = listed(leftOut.map(({ id, name }) => `${name} (${id})`));
    if (!isWithdrawn) {
      const wayOn =
        'Add --partial to keep them, or --complete to withdraw them (over HTTP, partial=true or complete=true)';
      problems.add(
        list,
        null,
        null,
        `Looks like a full list, but leaves out ${share}: ${names}. ${wayOn}`,
      );
    } else if (isMass(omission) && !intent.withdrawMany) {
      problems.add(list, null, null, `Would withdraw ${share}: ${names}. ${CONFIRM_MANY}`);
    }
  }
}
