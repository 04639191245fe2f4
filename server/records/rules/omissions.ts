import type { Load } from '../context';
import type { Omission } from '../plan/plan';
import { listed } from '../problems';

const HANDFUL = 5;

/**
 * A file that was cut off is shorter than what is stored, which a new intake or a new timetable is
 * not. Another school's roll may be as long, but keeps few of the people.
 */
function isMass({ list, leftOut, stored, added, expected }: Omission): boolean {
  if (list !== 'slots' && leftOut.length > Math.max(HANDFUL, stored / 2)) return true;
  return leftOut.length - Math.max(added, expected) > Math.max(HANDFUL, stored / 10);
}

export function judgeOmissions({ plan, intent, problems }: Load): void {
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
      const wayOn =
        'If the file is not cut off, add --withdraw-many (over HTTP, withdrawMany=true)';
      problems.add(list, null, null, `Would withdraw ${share}: ${names}. ${wayOn}`);
    }
  }
}
